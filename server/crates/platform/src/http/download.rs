use actix_web::{
    HttpResponse,
    http::header::{Charset, ContentDisposition, DispositionParam, DispositionType, ExtendedValue},
};

/// A file that browsers save instead of showing.
pub fn respond_with_file(file_name: &str, content_type: &str, content: Vec<u8>) -> HttpResponse {
    HttpResponse::Ok().content_type(content_type).insert_header(build_disposition(file_name)).body(content)
}

fn build_disposition(file_name: &str) -> ContentDisposition {
    let mut parameters =
        vec![DispositionParam::Filename(file_name.replace(|character: char| !character.is_ascii(), "_"))];
    if !file_name.is_ascii() {
        let value =
            ExtendedValue { charset: Charset::Ext("UTF-8".to_owned()), language_tag: None, value: file_name.into() };
        parameters.push(DispositionParam::FilenameExt(value));
    }
    ContentDisposition { disposition: DispositionType::Attachment, parameters }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn disposition_encodes_a_name_outside_ascii() {
        let expected = "attachment; filename=\"M_ller.csv\"; filename*=UTF-8''M%C3%BCller.csv";
        assert_eq!(build_disposition("Müller.csv").to_string(), expected);
    }
}
