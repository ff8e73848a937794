mod details;
mod mailings;
mod pdf;

/// 1440 by 16 pixels, all of them transparent black.
pub const TRANSPARENT_PNG: &[u8] = include_bytes!("transparent.png");
