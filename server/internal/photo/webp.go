package photo

import (
	"image"

	_ "golang.org/x/image/webp" // Dealers' websites serve imported photos as WebP.
)

// expandVideoRange corrects a lossy WebP in place. Its luma spans 16 to 235 and its chroma 16 to
// 240, while package image expects 0 to 255 and would show white as gray.
func expandVideoRange(decoded image.Image) {
	switch planes := decoded.(type) {
	case *image.NYCbCrA:
		expandVideoRange(&planes.YCbCr)
	case *image.YCbCr:
		expandPlane(planes.Y, 235)
		expandPlane(planes.Cb, 240)
		expandPlane(planes.Cr, 240)
	}
}

func expandPlane(samples []uint8, maximum uint8) {
	const minimum = 16
	span := int(maximum - minimum)
	for index, sample := range samples {
		offset := int(min(max(sample, minimum), maximum) - minimum)
		samples[index] = uint8((offset*255 + span/2) / span)
	}
}
