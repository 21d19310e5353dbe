//! Turns the painter's PNG into the files that are stored: itself, and two small WebP copies.

use std::io::Cursor;

use anyhow::{Result, anyhow};
use bytes::Bytes;
use image::{DynamicImage, ImageFormat, ImageReader, Limits, imageops::FilterType};

use crate::outside::picture_store::Rendition;

const MAX_SIDE: u32 = 2048;
const QUALITIES: [f32; 3] = [80.0, 60.0, 35.0];

struct Budget {
    width: u32,
    bytes: usize,
}

const PAGE: Budget = Budget { width: 1024, bytes: 120_000 };
const THUMBNAIL: Budget = Budget { width: 448, bytes: 30_000 };

pub fn make(png: Vec<u8>) -> Result<[(Rendition, Bytes); 3]> {
    let mut limits = Limits::default();
    (limits.max_image_width, limits.max_image_height) = (Some(MAX_SIDE), Some(MAX_SIDE));
    let mut reader = ImageReader::with_format(Cursor::new(&png), ImageFormat::Png);
    reader.limits(limits);
    let picture = reader.decode()?;
    Ok([
        (Rendition::Page, webp_within(&PAGE, &picture)?),
        (Rendition::Thumbnail, webp_within(&THUMBNAIL, &picture)?),
        (Rendition::Original, png.into()),
    ])
}

/// A grainy picture gives up quality, and then size, until it fits.
fn webp_within(budget: &Budget, picture: &DynamicImage) -> Result<Bytes> {
    let width = budget.width.min(picture.width());
    let pixels = picture.resize(width, MAX_SIDE, FilterType::Triangle).into_rgb8();
    let encoder = webp::Encoder::from_rgb(&pixels, pixels.width(), pixels.height());
    for quality in QUALITIES {
        let webp = encoder.encode_simple(false, quality).map_err(|e| anyhow!("WebP: {e:?}"))?;
        if webp.len() <= budget.bytes {
            return Ok(Bytes::copy_from_slice(&webp));
        }
    }
    webp_within(&Budget { width: width * 2 / 3, ..*budget }, picture)
}

#[cfg(test)]
mod tests {
    use image::{Rgb, RgbImage};
    use rand::prelude::*;

    use super::*;

    fn noise(width: u32, height: u32) -> Vec<u8> {
        let mut random = StdRng::seed_from_u64(1);
        let mut png = Cursor::new(Vec::new());
        let picture = RgbImage::from_fn(width, height, |_, _| Rgb(random.random::<[u8; 3]>()));
        picture.write_to(&mut png, ImageFormat::Png).unwrap();
        png.into_inner()
    }

    #[test]
    fn even_pure_noise_fits_the_budgets_and_the_png_is_kept_as_it_came() {
        let png = noise(1024, 768);
        let [(_, page), (_, thumbnail), (_, original)] = make(png.clone()).unwrap();
        assert!(page.len() <= 120_000 && thumbnail.len() <= 30_000);
        assert_eq!([&page[8..12], &thumbnail[8..12]], [b"WEBP"; 2]);
        assert_eq!(original, png);
    }

    #[test]
    fn what_is_not_a_whole_png_of_a_sane_size_is_refused() {
        let cut_short = noise(64, 48)[..2000].to_vec();
        for bytes in [Vec::new(), b"<html>".to_vec(), cut_short, noise(MAX_SIDE + 1, 2)] {
            assert!(make(bytes).is_err());
        }
    }
}
