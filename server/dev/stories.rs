//! Invented news for the sample assets.

use stock_advisor_server::domain::language::Language;
use stock_advisor_server::domain::symbol::Symbol;

/// English and Korean text.
#[derive(Clone, Copy)]
pub struct Bilingual(pub &'static str, pub &'static str);

impl Bilingual {
    pub fn select(self, language: Language) -> &'static str {
        match language {
            Language::En => self.0,
            Language::Ko => self.1,
        }
    }
}

pub struct Story {
    /// Follows the asset's name.
    pub headline: Bilingual,
    /// A noun phrase with which a summary refers to the story.
    pub topic: Bilingual,
}

const fn build_story(headline: [&'static str; 2], topic: [&'static str; 2]) -> Story {
    Story {
        headline: Bilingual(headline[0], headline[1]),
        topic: Bilingual(topic[0], topic[1]),
    }
}

const APPLE_STORIES: &[Story] = &[
    build_story(
        [
            "services revenue edges past estimates",
            "서비스 매출 예상치 소폭 웃돌아",
        ],
        [
            "slightly better services revenue",
            "예상을 조금 웃돈 서비스 매출",
        ],
    ),
    build_story(
        [
            "suppliers report steady holiday orders",
            "협력사 연말 주문 꾸준",
        ],
        ["steady orders at its suppliers", "협력사의 꾸준한 주문"],
    ),
    build_story(
        [
            "sets a date for its spring product event",
            "봄 신제품 행사 일정 확정",
        ],
        ["a coming product event", "신제품 행사 일정"],
    ),
];

const NVIDIA_STORIES: &[Story] = &[
    build_story(
        [
            "jumps as data center sales beat forecasts",
            "데이터센터 매출 호조에 급등",
        ],
        ["stronger data center sales", "데이터센터 매출 호조"],
    ),
    build_story(
        [
            "wins a multi-year chip order from a cloud provider",
            "클라우드 업체와 다년 공급 계약",
        ],
        ["a multi-year chip order", "다년 공급 계약"],
    ),
    build_story(
        [
            "says its next chip is ahead of schedule",
            "차세대 칩 양산 앞당긴다",
        ],
        ["an earlier launch of its next chip", "차세대 칩 조기 양산"],
    ),
    build_story(
        ["leads a rally in chip stocks", "반도체주 강세 이끌어"],
        ["a rally in chip stocks", "반도체주 강세"],
    ),
];

const TESLA_STORIES: &[Story] = &[
    build_story(
        [
            "slides after quarterly deliveries miss forecasts",
            "분기 인도량 부진에 급락",
        ],
        ["weak deliveries", "인도량 부진"],
    ),
    build_story(
        [
            "cuts prices again as competition grows",
            "경쟁 심화에 또 가격 인하",
        ],
        ["another price cut", "추가 가격 인하"],
    ),
    build_story(
        ["delays a factory expansion", "공장 증설 연기"],
        ["a delayed factory expansion", "공장 증설 연기"],
    ),
];

const SAMSUNG_STORIES: &[Story] = &[
    build_story(
        [
            "draws attention as memory prices recover",
            "메모리 가격 회복에 관심 집중",
        ],
        ["recovering memory prices", "메모리 가격 회복"],
    ),
    build_story(
        [
            "expands supply of high-bandwidth memory",
            "고대역폭 메모리 공급 확대",
        ],
        ["wider supply of AI memory", "AI 메모리 공급 확대"],
    ),
    build_story(
        [
            "sees a third day of foreign inflows",
            "외국인 사흘째 순매수",
        ],
        ["foreign inflows", "외국인 순매수"],
    ),
];

/// These fit a rise as well as a fall.
const STOCK_STORIES: &[Story] = &[
    build_story(
        ["updates its outlook for the year", "연간 실적 전망 수정"],
        ["a revised outlook for the year", "연간 실적 전망 수정"],
    ),
    build_story(
        [
            "trades heavily as its sector draws attention",
            "업종 관심 속 거래량 급증",
        ],
        ["heavy trading across its sector", "업종 전반의 거래 증가"],
    ),
    build_story(
        ["outlines a new product plan", "신제품 계획 공개"],
        ["a new product plan", "신제품 계획"],
    ),
];

const COIN_STORIES: &[Story] = &[
    build_story(
        ["swings as fund flows shift", "펀드 자금 흐름 변화에 출렁"],
        ["shifting fund flows", "펀드 자금 흐름 변화"],
    ),
    build_story(
        [
            "volume climbs ahead of a rate decision",
            "금리 결정 앞두고 거래량 증가",
        ],
        ["the coming rate decision", "다가오는 금리 결정"],
    ),
];

/// Returns the asset's stories, newest first.
pub fn list_stories(symbol: &Symbol) -> &'static [Story] {
    match symbol.as_str() {
        "AAPL" => APPLE_STORIES,
        "NVDA" => NVIDIA_STORIES,
        "TSLA" => TESLA_STORIES,
        "005930" => SAMSUNG_STORIES,
        "KO" => &[],
        _ if symbol.split_coin_pair().is_some() => COIN_STORIES,
        _ => STOCK_STORIES,
    }
}
