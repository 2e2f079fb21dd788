use actix_web::post;
use actix_web::web::{Data, Json};

use crate::domain::explanation::{ExplainRequest, MoveExplanation};
use crate::error::{ApiResult, ErrorBody};
use crate::providers::upstream::FetchContext;
use crate::services::Services;

/// Returns a model-written summary of the asset's latest move, with the sources that it cites.
///
/// Answers 503 `summary_unavailable` when there is no source, no model or no acceptable text.
#[utoipa::path(responses(
    (status = OK, body = MoveExplanation),
    (status = BAD_REQUEST, body = ErrorBody),
    (status = NOT_FOUND, body = ErrorBody),
    (status = PAYLOAD_TOO_LARGE, body = ErrorBody),
    (status = SERVICE_UNAVAILABLE, body = ErrorBody),
))]
#[post("/explain")]
pub async fn explain_move(
    request: Json<ExplainRequest>,
    services: Data<Services>,
    context: FetchContext,
) -> ApiResult<Json<MoveExplanation>> {
    let language = request.language.unwrap_or_default();
    Ok(Json(
        services
            .explanations
            .load_explanation(&request.symbol, request.level, language, context)
            .await?,
    ))
}
