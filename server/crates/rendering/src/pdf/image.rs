//! Pictures in the one form that a PDF embeds without decoding: RGB JPEG.

use std::io::Cursor;

use image::{
    DynamicImage, ImageDecoder, ImageReader, ImageResult, Limits, Rgba, RgbaImage,
    codecs::jpeg::{JpegDecoder, JpegEncoder},
    imageops,
};
use printpdf::{DictItem, ExternalStream, ExternalXObject, XObject};

const MAX_SOURCE_PIXELS_PER_SIDE: u32 = 6000;
/// The largest picture at eight bits a channel.
const MAX_DECODED_BYTES: u64 = 150_000_000;
const JPEG_QUALITY: u8 = 95;

pub struct Image {
    pub jpeg: Vec<u8>,
    pub width: u32,
    pub height: u32,
}

impl Image {
    /// Turns a PNG or JPEG file upright, shrinks it to at most `max_side` pixels and puts it on white.
    pub fn convert_file(content: &[u8], max_side: u32) -> ImageResult<Self> {
        let mut limits = Limits::default();
        limits.max_image_width = Some(MAX_SOURCE_PIXELS_PER_SIDE);
        limits.max_image_height = Some(MAX_SOURCE_PIXELS_PER_SIDE);
        limits.max_alloc = Some(MAX_DECODED_BYTES);
        let mut reader = ImageReader::new(Cursor::new(content)).with_guessed_format()?;
        reader.limits(limits.clone());
        let mut decoder = reader.into_decoder()?;
        limits.reserve(decoder.total_bytes())?;
        let orientation = decoder.orientation()?;
        let mut source = DynamicImage::from_decoder(decoder)?;
        if source.width().max(source.height()) > max_side {
            source = source.thumbnail(max_side, max_side);
        }
        // Turning copies the picture, so it comes after shrinking.
        source.apply_orientation(orientation);

        let (width, height) = (source.width(), source.height());
        let mut canvas = RgbaImage::from_pixel(width, height, Rgba([u8::MAX; 4]));
        imageops::overlay(&mut canvas, &source.into_rgba8(), 0, 0);
        let mut jpeg = Vec::new();
        JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY).encode_image(&DynamicImage::from(canvas).into_rgb8())?;
        Ok(Self { jpeg, width, height })
    }

    /// `jpeg` must come from `convert_file`.
    pub fn from_jpeg(jpeg: Vec<u8>) -> ImageResult<Self> {
        let (width, height) = JpegDecoder::new(Cursor::new(&jpeg))?.dimensions();
        Ok(Self { jpeg, width, height })
    }

    /// Without a size of its own, the object is a unit square that the drawing operation scales.
    pub(super) fn to_object(&self) -> XObject {
        let create_name = |name: &str| DictItem::Name(name.into());
        let entries = [
            ("Type", create_name("XObject")),
            ("Subtype", create_name("Image")),
            ("Filter", create_name("DCTDecode")),
            ("ColorSpace", create_name("DeviceRGB")),
            ("BitsPerComponent", DictItem::Int(8)),
            ("Width", DictItem::Int(self.width.into())),
            ("Height", DictItem::Int(self.height.into())),
        ];
        let dict = entries.into_iter().map(|(key, item)| (key.to_owned(), item)).collect();
        let stream = ExternalStream { dict, content: self.jpeg.clone(), compress: false };
        XObject::External(ExternalXObject { stream, width: None, height: None, dpi: None })
    }
}
