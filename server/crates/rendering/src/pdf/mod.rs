//! A small page and text writer over printpdf, shared by every PDF that the server produces.
//!
//! Lengths are in points, and `y` grows downward from the top of the page.

mod fonts;
mod image;
mod page;
mod text;

pub use fonts::FontWeight;
pub use image::Image;
pub use page::{Color, Page, PageSize, write_document};
pub use text::TextStyle;

pub const NAVY: Color = Color(0x1f, 0x3a, 0x89);
pub const PALE_BLUE: Color = Color(0xe6, 0xec, 0xfd);
pub const INK: Color = Color(0x0e, 0x17, 0x2b);
pub const GRAY: Color = Color(0x56, 0x60, 0x74);
pub const LIGHT_GRAY: Color = Color(0xd5, 0xdc, 0xe8);
