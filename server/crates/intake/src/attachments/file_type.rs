//! The type of an upload comes from its content, never from its name or header.

use ledgerspan_platform::error::{ApiError, ApiResult};

/// Content types with their file extensions, the usual one first. None of them can run script in the app's origin.
const ACCEPTED_TYPES: &[(&str, &[&str])] = &[
    ("application/pdf", &["pdf"]),
    ("image/jpeg", &["jpg", "jpeg"]),
    ("image/png", &["png"]),
    ("image/webp", &["webp"]),
    ("image/gif", &["gif"]),
    ("image/heif", &["heic", "heif"]),
    ("image/tiff", &["tif", "tiff"]),
    ("application/vnd.openxmlformats-officedocument.spreadsheetml.sheet", &["xlsx"]),
    ("application/vnd.openxmlformats-officedocument.wordprocessingml.document", &["docx"]),
    ("text/plain", &["txt", "csv", "tsv"]),
];

/// Returns the content type, and `file_name` without directories and with an extension that fits the content.
pub fn identify_file(file_name: &str, content: &[u8]) -> ApiResult<(&'static str, String)> {
    if content.is_empty() {
        return Err(ApiError::invalid("This file is empty."));
    }
    let detected = infer::get(content).map(|kind| kind.mime_type()).or((!content.contains(&0)).then_some("text/plain"));
    let Some((content_type, extensions)) =
        ACCEPTED_TYPES.iter().find(|(content_type, _)| Some(*content_type) == detected)
    else {
        return Err(ApiError::invalid("Attach a PDF, a picture, an Excel or Word document, or a text file."));
    };
    let name = file_name.rsplit(['/', '\\']).next().unwrap_or(file_name);
    let has_extension = extensions.iter().any(|extension| name.to_lowercase().ends_with(&format!(".{extension}")));
    Ok((content_type, if has_extension { name.to_owned() } else { format!("{name}.{}", extensions[0]) }))
}
