//! The WebSocket itself. actix-web-actors is deprecated upstream, so nothing outside this file uses it.

use actix::{Actor, ActorContext, AsyncContext, StreamHandler};
use actix_web::{HttpRequest, HttpResponse, web::Payload};
use actix_web_actors::ws::{Message, ProtocolError, WebsocketContext, WsResponseBuilder};
use futures_util::{Stream, StreamExt, stream::LocalBoxStream};

use super::messages::LiveMessage;
use crate::error::{ApiError, ApiResult};

pub const PROTOCOL: &str = "ledgerspan";
/// Clients send only control frames.
const MAX_FRAME_BYTES: usize = 1024;

struct LiveSocket {
    messages: Option<LocalBoxStream<'static, LiveMessage>>,
}

pub fn open_socket(
    request: &HttpRequest,
    payload: Payload,
    messages: impl Stream<Item = LiveMessage> + 'static,
) -> ApiResult<HttpResponse> {
    WsResponseBuilder::new(LiveSocket { messages: Some(messages.boxed_local()) }, request, payload)
        .protocols(&[PROTOCOL])
        .frame_size(MAX_FRAME_BYTES)
        .start()
        .map_err(|_| ApiError::invalid("Open this address as a WebSocket."))
}

impl Actor for LiveSocket {
    type Context = WebsocketContext<Self>;

    fn started(&mut self, context: &mut Self::Context) {
        if let Some(messages) = self.messages.take() {
            context.add_stream(messages);
        }
    }
}

impl StreamHandler<LiveMessage> for LiveSocket {
    fn handle(&mut self, message: LiveMessage, context: &mut Self::Context) {
        context.text(serde_json::json!(message).to_string());
    }

    fn finished(&mut self, context: &mut Self::Context) {
        context.close(None);
        context.stop();
    }
}

impl StreamHandler<Result<Message, ProtocolError>> for LiveSocket {
    fn handle(&mut self, frame: Result<Message, ProtocolError>, context: &mut Self::Context) {
        match frame {
            Ok(Message::Ping(bytes)) => context.pong(&bytes),
            Ok(Message::Close(_)) | Err(_) => {
                context.close(None);
                context.stop();
            }
            Ok(_) => {}
        }
    }
}
