//! Converts an untrusted file to upright JPEGs. Only pixels are encoded, so no metadata survives.

use std::io::Cursor;

use image::{
    DynamicImage, ImageDecoder, ImageEncoder, ImageReader, ImageResult, Limits, Rgb, RgbImage,
    codecs::jpeg::JpegEncoder, imageops::FilterType,
};

pub const MAX_INPUT_DIMENSION: u32 = 8192;
/// Holds a 50-megapixel RGBA image.
const MAX_DECODED_BYTES: u64 = 200_000_000;

const FULL_DIMENSION: u32 = 2048;
const FULL_QUALITY: u8 = 85;
const THUMBNAIL_DIMENSION: u32 = 720;
const THUMBNAIL_QUALITY: u8 = 75;

pub struct Renditions {
    pub full: Vec<u8>,
    pub thumbnail: Vec<u8>,
}

pub fn build_renditions(file: &[u8]) -> ImageResult<Renditions> {
    let mut limits = Limits::default();
    limits.max_image_width = Some(MAX_INPUT_DIMENSION);
    limits.max_image_height = Some(MAX_INPUT_DIMENSION);
    limits.max_alloc = Some(MAX_DECODED_BYTES);

    let mut reader = ImageReader::new(Cursor::new(file)).with_guessed_format()?;
    reader.limits(limits.clone());
    let mut decoder = reader.into_decoder()?;
    // `from_decoder` allocates the pixel buffer without checking `max_alloc`.
    limits.reserve(decoder.total_bytes())?;
    let orientation = decoder.orientation()?;

    let mut full = scale_down(DynamicImage::from_decoder(decoder)?, FULL_DIMENSION);
    full.apply_orientation(orientation);
    let full = remove_transparency(full);
    Ok(Renditions {
        full: encode_jpeg(&full, FULL_QUALITY)?,
        thumbnail: encode_jpeg(&scale_down(full, THUMBNAIL_DIMENSION), THUMBNAIL_QUALITY)?,
    })
}

fn scale_down(image: DynamicImage, max_dimension: u32) -> DynamicImage {
    match image.width().max(image.height()) {
        dimension if dimension <= max_dimension => image,
        dimension if dimension <= FULL_DIMENSION => {
            image.resize(max_dimension, max_dimension, FilterType::Triangle)
        }
        // `resize` needs an intermediate buffer of 16 bytes a pixel; `thumbnail` needs none.
        _ => image.thumbnail(max_dimension, max_dimension),
    }
}

/// Composites `image` over white, because JPEG has no alpha channel.
fn remove_transparency(image: DynamicImage) -> DynamicImage {
    if !image.color().has_alpha() {
        return image.into_rgb8().into();
    }
    let pixels = image.into_rgba8();
    let opaque = RgbImage::from_fn(pixels.width(), pixels.height(), |x, y| {
        let [red, green, blue, alpha] = pixels.get_pixel(x, y).0.map(u16::from);
        Rgb([red, green, blue].map(|channel| (channel * alpha / 255 + (255 - alpha)) as u8))
    });
    opaque.into()
}

fn encode_jpeg(image: &DynamicImage, quality: u8) -> ImageResult<Vec<u8>> {
    let mut bytes = Vec::new();
    let encoder = JpegEncoder::new_with_quality(&mut bytes, quality);
    encoder.write_image(image.as_bytes(), image.width(), image.height(), image.color().into())?;
    Ok(bytes)
}

#[cfg(test)]
mod tests {
    use image::{GenericImageView, ImageError, ImageFormat};

    use super::*;

    /// A little-endian TIFF block whose one entry sets Orientation to 6: rotate 90° clockwise.
    const ROTATE_90_EXIF: &[u8] =
        b"II*\0\x08\0\0\0\x01\0\x12\x01\x03\0\x01\0\0\0\x06\0\0\0\0\0\0\0";
    const LOCATION: &[u8] = b"37.4812N 126.8827E";

    fn encode(image: &DynamicImage, format: ImageFormat) -> Vec<u8> {
        let mut bytes = Cursor::new(Vec::new());
        image.write_to(&mut bytes, format).unwrap();
        bytes.into_inner()
    }

    fn encode_with_exif(image: &DynamicImage, exif: &[u8]) -> Vec<u8> {
        let mut bytes = Vec::new();
        let mut encoder = JpegEncoder::new(&mut bytes);
        encoder.set_exif_metadata(exif.to_vec()).unwrap();
        image.write_with_encoder(encoder).unwrap();
        bytes
    }

    fn decode(bytes: &[u8]) -> DynamicImage {
        image::load_from_memory_with_format(bytes, ImageFormat::Jpeg).unwrap()
    }

    fn contains_bytes(bytes: &[u8], pattern: &[u8]) -> bool {
        bytes.windows(pattern.len()).any(|window| window == pattern)
    }

    #[test]
    fn scales_a_large_image_down() {
        let file = encode(&DynamicImage::new_rgb8(4096, 256), ImageFormat::Png);

        let renditions = build_renditions(&file).unwrap();

        assert_eq!(decode(&renditions.full).dimensions(), (2048, 128));
        assert_eq!(decode(&renditions.thumbnail).dimensions(), (720, 45));
    }

    #[test]
    fn keeps_the_dimensions_of_a_small_image() {
        let file = encode(&DynamicImage::new_rgb8(40, 20), ImageFormat::WebP);

        assert_eq!(decode(&build_renditions(&file).unwrap().full).dimensions(), (40, 20));
    }

    #[test]
    fn keeps_one_pixel_of_an_extreme_aspect_ratio() {
        let file = encode(&DynamicImage::new_rgb8(8000, 1), ImageFormat::Png);

        assert_eq!(decode(&build_renditions(&file).unwrap().thumbnail).height(), 1);
    }

    #[test]
    fn applies_exif_orientation() {
        let file = encode_with_exif(&DynamicImage::new_rgb8(40, 20), ROTATE_90_EXIF);

        assert_eq!(decode(&build_renditions(&file).unwrap().full).dimensions(), (20, 40));
    }

    #[test]
    fn removes_metadata() {
        let exif = [ROTATE_90_EXIF, LOCATION].concat();
        let file = encode_with_exif(&DynamicImage::new_rgb8(40, 20), &exif);
        assert!(contains_bytes(&file, LOCATION));

        let renditions = build_renditions(&file).unwrap();

        for bytes in [renditions.full, renditions.thumbnail] {
            assert!(!contains_bytes(&bytes, LOCATION));
            assert!(!contains_bytes(&bytes, b"Exif"));
        }
    }

    #[test]
    fn renders_transparent_pixels_white() {
        let file = encode(&DynamicImage::new_rgba8(8, 8), ImageFormat::Png);

        let full = decode(&build_renditions(&file).unwrap().full);

        assert_eq!(full.get_pixel(4, 4).0, [255; 4]);
    }

    #[test]
    fn rejects_an_image_over_the_dimension_limit() {
        let file = encode(&DynamicImage::new_luma8(MAX_INPUT_DIMENSION + 1, 1), ImageFormat::Png);

        assert!(matches!(build_renditions(&file), Err(ImageError::Limits(_))));
    }

    #[test]
    fn rejects_a_truncated_file() {
        let file = encode(&DynamicImage::new_rgb8(400, 400), ImageFormat::Png);

        assert!(build_renditions(&file[..file.len() / 2]).is_err());
    }
}
