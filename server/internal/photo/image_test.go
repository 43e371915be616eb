package photo_test

import (
	"bytes"
	"encoding/base64"
	"encoding/binary"
	"image"
	"image/color"
	"image/jpeg"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/photo"
	"lotside/internal/testutil/stock"
)

// insertEXIF adds a segment that says "rotate 90 degrees clockwise", followed by trailer.
func insertEXIF(jpegFile []byte, trailer string) []byte {
	const tiffHeader = "MM\x00\x2a\x00\x00\x00\x08"
	const orientationDirectory = "\x00\x01" + "\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + "\x00\x00\x00\x00"
	payload := "Exif\x00\x00" + tiffHeader + orientationDirectory + trailer
	marker := binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(payload)+2))
	return slices.Concat(jpegFile[:2], marker, []byte(payload), jpegFile[2:])
}

// setDeclaredSize overwrites the size in a baseline JPEG's frame header.
func setDeclaredSize(jpegFile []byte, width, height uint16) []byte {
	_, frameHeader, _ := bytes.Cut(jpegFile, []byte{0xff, 0xc0})
	binary.BigEndian.PutUint16(frameHeader[3:], height)
	binary.BigEndian.PutUint16(frameHeader[5:], width)
	return jpegFile
}

func encodeTransparentImage(t *testing.T, format imaging.Format) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, imaging.Encode(&encoded, imaging.New(8, 8, color.Transparent), format))
	return encoded.Bytes()
}

func (fixture *fixture) uploadFile(t *testing.T, content []byte) api.Photo {
	t.Helper()
	return fixture.uploadPhoto(t, photo.Upload{Content: bytes.NewReader(content)})
}

func (fixture *fixture) decodeMediaFile(t *testing.T, url string) image.Image {
	t.Helper()
	decoded, err := jpeg.Decode(bytes.NewReader(fixture.readMediaFile(t, url)))
	require.NoError(t, err)
	return decoded
}

func TestAddPhotoStoresImageAndThumbnailOfExpectedSize(t *testing.T) {
	fixture := newFixture(t)

	for _, testCase := range []struct {
		name                            string
		content                         []byte
		expectedSize, expectedThumbnail image.Point
	}{
		{"keeps a 2048 px photo", stock.EncodeJPEG(t, 2048, 512), image.Pt(2048, 512), image.Pt(480, 120)},
		{"shrinks a larger portrait photo", stock.EncodeJPEG(t, 256, 4096), image.Pt(128, 2048), image.Pt(30, 480)},
		{"does not enlarge", stock.EncodeJPEG(t, 40, 30), image.Pt(40, 30), image.Pt(40, 30)},
		{"keeps at least one pixel", stock.EncodeJPEG(t, 5000, 1), image.Pt(2048, 1), image.Pt(480, 1)},
		{"applies EXIF orientation", insertEXIF(stock.EncodeJPEG(t, 40, 30), ""), image.Pt(30, 40), image.Pt(30, 40)},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			added := fixture.uploadFile(t, testCase.content)

			assert.Equal(t, testCase.expectedSize, image.Pt(added.Width, added.Height))
			assert.Equal(t, testCase.expectedSize, fixture.decodeMediaFile(t, added.URL).Bounds().Size())
			assert.Equal(t, testCase.expectedThumbnail, fixture.decodeMediaFile(t, added.ThumbnailURL).Bounds().Size())
		})
	}
}

func TestAddPhotoRemovesMetadata(t *testing.T) {
	fixture := newFixture(t)

	added := fixture.uploadFile(t, insertEXIF(stock.EncodeJPEG(t, 40, 30), "GPS 30.2672 N"))

	assert.NotRegexp(t, "Exif|GPS", string(fixture.readMediaFile(t, added.URL)))
}

func TestAddPhotoKeepsWhiteOfLossyWebP(t *testing.T) {
	fixture := newFixture(t)
	whiteWebP, err := base64.StdEncoding.DecodeString("UklGRiQAAABXRUJQVlA4IBgAAAAwAQCdASoQABAAAUAmJaQAA3AA/vz0AAA=")
	require.NoError(t, err)

	added := fixture.uploadFile(t, whiteWebP)

	assert.Equal(t, color.RGBA{R: 255, G: 255, B: 255, A: 255}, color.RGBAModel.Convert(fixture.decodeMediaFile(t, added.URL).At(0, 0)))
}

func TestAddPhotoPutsWhiteBehindTransparentPNG(t *testing.T) {
	fixture := newFixture(t)

	added := fixture.uploadFile(t, encodeTransparentImage(t, imaging.PNG))

	assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(fixture.decodeMediaFile(t, added.URL).At(0, 0)))
}

func TestAddPhotoRejectsUnusableFile(t *testing.T) {
	fixture := newFixture(t)
	complete := stock.EncodeJPEG(t, 640, 480)

	for _, testCase := range []struct {
		name            string
		content         []byte
		expectedMessage string
	}{
		{"empty", nil, "This file isn't a JPEG, PNG or WebP photo."},
		{"SVG", []byte("<svg></svg>"), "This file isn't a JPEG, PNG or WebP photo."},
		{"TIFF", encodeTransparentImage(t, imaging.TIFF), "This file isn't a JPEG, PNG or WebP photo."},
		{"truncated header", complete[:20], "This photo is damaged or incomplete."},
		{"truncated pixels", complete[:len(complete)/2], "This photo is damaged or incomplete."},
		{"no pixels", setDeclaredSize(stock.EncodeJPEG(t, 8, 8), 0, 0), "This photo is damaged or incomplete."},
		{"above 25 megapixels", setDeclaredSize(stock.EncodeJPEG(t, 8, 8), 5001, 5000), "This photo is too large. The limit is 25 megapixels."},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := fixture.tryUpload(t, photo.Upload{Content: bytes.NewReader(testCase.content)})

			require.EqualError(t, err, testCase.expectedMessage)
		})
	}
}
