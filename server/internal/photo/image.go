package photo

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/draw"
	"image/jpeg"
	"io"
	"runtime"
	"slices"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/errgroup"

	"lotside/internal/apperror"
)

const (
	maxPixelCount     = 25_000_000
	imageLongEdge     = 2048
	thumbnailLongEdge = 480
	jpegQuality       = 80
)

// acceptedFormats omits the TIFF, BMP and GIF decoders that imaging registers.
var acceptedFormats = []string{"jpeg", "png", "webp"}

var (
	errUnsupportedImage = apperror.UnsupportedMedia("This file isn't a JPEG, PNG or WebP photo.")
	errDamagedImage     = apperror.UnsupportedMedia("This photo is damaged or incomplete.")
	errTooManyPixels    = apperror.TooLarge("This photo is too large. The limit is 25 megapixels.")
)

// saveImageFiles stores an upright JPEG of content and its thumbnail durably, and returns the
// JPEG's size. Both are encoded from pixels, so neither keeps any metadata.
func (service *Service) saveImageFiles(ctx context.Context, content io.ReadSeeker, storageKey string) (image.Point, error) {
	format, pixelCount, err := checkImageHeader(content)
	if err != nil {
		return image.Point{}, err
	}
	// The minimum weight admits at most one image for each processor.
	weight := max(pixelCount, maxPixelCount/int64(runtime.GOMAXPROCS(0)))
	if err := service.pixelSemaphore.Acquire(ctx, weight); err != nil {
		return image.Point{}, fmt.Errorf("wait to process image of %d pixels: %w", pixelCount, err)
	}
	defer service.pixelSemaphore.Release(weight)

	decoded, err := imaging.Decode(content, imaging.AutoOrientation(true))
	if err != nil {
		return image.Point{}, errDamagedImage
	}
	if format == "webp" {
		expandVideoRange(decoded)
	}
	fullSize := shrinkImage(decoded, imageLongEdge, imaging.CatmullRom)

	var group errgroup.Group
	group.Go(func() error { return service.saveJPEG(storageKey, fullSize) })
	group.Go(func() error {
		return service.saveJPEG(getThumbnailKey(storageKey), shrinkImage(fullSize, thumbnailLongEdge, imaging.Box))
	})
	return fullSize.Bounds().Size(), group.Wait()
}

// checkImageHeader refuses an image before any memory is allocated for its pixels, and rewinds
// content.
func checkImageHeader(content io.ReadSeeker) (format string, pixelCount int64, err error) {
	header, format, err := image.DecodeConfig(content)
	if !slices.Contains(acceptedFormats, format) {
		return "", 0, errUnsupportedImage
	}
	pixelCount = int64(header.Width) * int64(header.Height)
	if err != nil || pixelCount == 0 {
		return "", 0, errDamagedImage
	}
	if pixelCount > maxPixelCount {
		return "", 0, errTooManyPixels
	}
	if _, err := content.Seek(0, io.SeekStart); err != nil {
		return "", 0, fmt.Errorf("rewind image: %w", err)
	}
	return format, pixelCount, nil
}

// shrinkImage avoids imaging.Fit for an image that is small enough, which Fit would copy.
func shrinkImage(source image.Image, longEdge int, filter imaging.ResampleFilter) image.Image {
	if size := source.Bounds().Size(); max(size.X, size.Y) <= longEdge {
		return source
	}
	return imaging.Fit(source, longEdge, longEdge, filter)
}

func (service *Service) saveJPEG(key string, source image.Image) error {
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, flattenImage(source), &jpeg.Options{Quality: jpegQuality}); err != nil {
		return fmt.Errorf("encode %s: %w", key, err)
	}
	return service.media.SaveFile(key, encoded.Bytes())
}

// flattenImage puts white behind transparent pixels. Its result is one of the two image types for
// which the JPEG encoder has a fast path.
func flattenImage(source image.Image) image.Image {
	if _, isYCbCr := source.(*image.YCbCr); isYCbCr {
		return source
	}
	bounds := source.Bounds()
	flattened := image.NewRGBA(bounds)
	draw.Draw(flattened, bounds, image.White, image.Point{}, draw.Src)
	draw.Draw(flattened, bounds, source, bounds.Min, draw.Over)
	return flattened
}
