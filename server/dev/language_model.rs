//! A stand-in model that fills one template per level and language. Its text passes the real output checks.

use async_trait::async_trait;
use stock_advisor_server::domain::explanation::{Level, SummaryPrompt};
use stock_advisor_server::domain::language::Language;
use stock_advisor_server::domain::sources::SourceKind;
use stock_advisor_server::providers::error::{ProviderError, ProviderResult};
use stock_advisor_server::providers::language_model::LanguageModel;
use stock_advisor_server::providers::upstream::FetchContext;

use crate::stories::{Bilingual, list_stories};

pub struct SampleModel;

#[async_trait]
impl LanguageModel for SampleModel {
    async fn write_summary(
        &self,
        prompt: &SummaryPrompt,
        _context: FetchContext,
    ) -> ProviderResult<String> {
        if prompt.facts.symbol.as_str() == "TSLA" {
            return Err(ProviderError::Status(503));
        }
        let values = list_placeholder_values(prompt);
        let fill_template = |template: &Bilingual| {
            let mut sentence = template.select(prompt.language).to_owned();
            for (placeholder, value) in &values {
                if sentence.contains(placeholder) {
                    sentence = sentence.replace(placeholder, value.as_deref()?);
                }
            }
            Some(sentence)
        };
        Ok(list_templates(prompt.level)
            .iter()
            .filter_map(fill_template)
            .collect::<Vec<_>>()
            .join(" "))
    }
}

/// A sentence is left out when one of its placeholders has no value.
fn list_templates(level: Level) -> &'static [Bilingual] {
    match level {
        Level::Beginner => &[
            Bilingual(
                "The price went {direction} in the latest session.",
                "최근 거래일에 가격이 {direction}어요.",
            ),
            Bilingual(
                "The most likely reason is news of {first_topic} {first_citation}.",
                "가장 유력한 이유는 {first_topic} 소식이에요 {first_citation}.",
            ),
            Bilingual(
                "News like this changes what people think it is worth, and the price follows.",
                "이런 소식이 나오면 사람들이 생각하는 가치가 달라져서 가격도 움직여요.",
            ),
        ],
        Level::Intermediate => &[
            Bilingual(
                "The price moved {change}, most likely on {first_topic} {first_citation}.",
                "{first_topic} 소식 속에 가격이 {change} 움직였습니다 {first_citation}.",
            ),
            Bilingual(
                "Reports of {second_topic} may have added to it {second_citation}.",
                "{second_topic} 보도도 영향을 준 것으로 보입니다 {second_citation}.",
            ),
            Bilingual(
                "{benchmark} moved {benchmark_change}, and a usual day for this asset is about {deviation}.",
                "같은 날 {benchmark} 등락률은 {benchmark_change}이고, 이 종목의 평소 하루 변동 폭은 약 {deviation}입니다.",
            ),
        ],
        Level::Expert => &[
            Bilingual(
                "{change} on the session, z {z_score} against a daily deviation of {deviation}.",
                "등락률 {change}, 일간 표준편차 {deviation} 대비 z {z_score}입니다.",
            ),
            Bilingual(
                "{benchmark} printed {benchmark_change}.",
                "{benchmark} 등락률은 {benchmark_change}입니다.",
            ),
            Bilingual(
                "Primary catalyst is {first_topic} {first_citation}; secondary is {second_topic} {second_citation}.",
                "1차 재료는 {first_topic}, 2차 재료는 {second_topic}입니다 {first_citation}{second_citation}.",
            ),
            Bilingual(
                "A filing preceded the press coverage {filing_citation}.",
                "보도에 앞서 공시가 나왔습니다 {filing_citation}.",
            ),
        ],
    }
}

fn list_placeholder_values(prompt: &SummaryPrompt) -> [(&'static str, Option<String>); 11] {
    let (facts, language) = (&prompt.facts, prompt.language);
    let format_citation = |kind, index| {
        let source = facts
            .sources
            .iter()
            .filter(|source| source.kind == kind)
            .nth(index)?;
        Some(format!("[{}]", source.number))
    };
    let get_topic = |index: usize| {
        Some(
            list_stories(&facts.symbol)
                .get(index)?
                .topic
                .select(language)
                .to_owned(),
        )
    };
    let direction = facts.change.as_ref().map(|change| {
        let word = if change.starts_with('-') {
            Bilingual("down", "내렸")
        } else {
            Bilingual("up", "올랐")
        };
        word.select(language).to_owned()
    });
    let benchmark = facts.benchmark.map(|name| match (name, language) {
        ("Bitcoin", Language::Ko) => "비트코인".to_owned(),
        ("Bitcoin", Language::En) | (_, Language::Ko) => name.to_owned(),
        (_, Language::En) => format!("The {name}"),
    });
    [
        ("{direction}", direction),
        ("{change}", facts.change.clone()),
        ("{z_score}", facts.z_score.clone()),
        ("{deviation}", facts.daily_change_standard_deviation.clone()),
        ("{benchmark}", benchmark),
        ("{benchmark_change}", facts.benchmark_change.clone()),
        ("{first_topic}", get_topic(0)),
        ("{second_topic}", get_topic(1)),
        ("{first_citation}", format_citation(SourceKind::News, 0)),
        ("{second_citation}", format_citation(SourceKind::News, 1)),
        (
            "{filing_citation}",
            format_citation(SourceKind::Disclosure, 0),
        ),
    ]
}
