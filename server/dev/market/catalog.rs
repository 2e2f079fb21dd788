//! The sample assets and series. Every price is invented, those of real companies too.

use stock_advisor_server::domain::asset::Market::{
    self, Amex, Crypto, Kosdaq, Kospi, Nasdaq, Nyse,
};
use stock_advisor_server::domain::asset::{Asset, DirectoryEntry};
use stock_advisor_server::domain::calendar::Exchange;
use stock_advisor_server::domain::macro_data::{BenchmarkId, MacroSeriesId, SeriesId};
use stock_advisor_server::domain::symbol::Symbol;

use super::price_path::{
    COLLAPSED, FALLING, FLAT, PricePath, RECOVERING, RISING, build_random_generator,
};

pub const HALTED_SYMBOL: &str = "001570";

/// Symbol, English name, Korean name, market and prices, the largest asset first.
#[rustfmt::skip]
const NAMED_ASSETS: [(&str, &str, &str, Market, PricePath); 18] = [
    ("NVDA", "NVIDIA", "엔비디아", Nasdaq, PricePath::new(184.2, RISING, 2.4, 2.6)),
    ("AAPL", "Apple", "애플", Nasdaq, PricePath::new(255.4, RISING, 1.4, 0.5)),
    ("MSFT", "Microsoft", "마이크로소프트", Nasdaq, PricePath::new(512.3, RECOVERING, 1.2, -0.7)),
    ("BTC-KRW", "Bitcoin", "비트코인", Crypto, BITCOIN_PATH),
    ("BTC-USD", "Bitcoin", "비트코인", Crypto, PricePath { previous_close: 112_400.0, ..BITCOIN_PATH }),
    ("TSLA", "Tesla", "테슬라", Nasdaq, PricePath::new(318.6, FALLING, 2.9, -3.4)),
    ("BRK-B", "Berkshire Hathaway Class B", "버크셔 해서웨이 Class B", Nyse, PricePath::new(496.1, RISING, 0.9, 0.3)),
    ("SPCX", "SpaceX", "스페이스X", Nasdaq, PricePath { close_count: 140, ..PricePath::new(162.5, RISING, 2.6, 0.6) }),
    ("005930", "Samsung Electronics", "삼성전자", Kospi, PricePath::new(88_400.0, RECOVERING, 1.8, 1.2)),
    ("ETH-KRW", "Ethereum", "이더리움", Crypto, PricePath::new(5_920_000.0, RECOVERING, 3.1, -1.1)),
    ("KO", "Coca-Cola", "코카콜라", Nyse, PricePath::new(66.8, FLAT, 0.9, -1.3)),
    ("000660", "SK hynix", "SK하이닉스", Kospi, PricePath::new(392_000.0, RISING, 2.7, 1.5)),
    ("USDT-KRW", "Tether", "테더", Crypto, PricePath::new(1_402.0, FLAT, 0.02, 0.0)),
    ("035720", "Kakao", "카카오", Kospi, PricePath::new(59_600.0, FALLING, 2.2, -0.8)),
    ("247540", "EcoPro BM", "에코프로비엠", Kosdaq, PricePath::new(113_500.0, COLLAPSED, 3.0, -1.4)),
    ("SHIB-KRW", "Shiba Inu", "시바이누", Crypto, PricePath::new(0.0124, FALLING, 3.6, 0.9)),
    (HALTED_SYMBOL, "Kumyang", "금양", Kospi, PricePath::new(9_900.0, COLLAPSED, 3.5, 0.0)),
    ("NEWL", "Newleaf Robotics", "뉴리프 로보틱스", Nasdaq, PricePath { close_count: 15, ..PricePath::new(24.1, RISING, 3.0, 0.4) }),
];
const BITCOIN_PATH: PricePath = PricePath::new(157_400_000.0, RISING, 1.9, 0.7);

/// Each fictional market has one gainer and one loser per brand.
#[rustfmt::skip]
const FICTIONAL_BRANDS: [(&str, &str); 20] = [
    ("Arvella", "아르벨라"), ("Brontide", "브론타이드"), ("Corvane", "코베인"), ("Dunmere", "던미어"),
    ("Elvoria", "엘보리아"), ("Fenwarren", "펜워렌"), ("Glimmora", "글리모라"), ("Halcyra", "할시라"),
    ("Isolune", "이솔룬"), ("Jorvane", "조베인"), ("Kestrava", "케스트라바"), ("Lumivar", "루미바"),
    ("Merrowby", "메로비"), ("Norvessa", "노베사"), ("Orlith", "올리스"), ("Pellucor", "펠루코"),
    ("Quenby", "퀜비"), ("Rovanta", "로반타"), ("Sylvorn", "실본"), ("Tessaline", "테살린"),
];
#[rustfmt::skip]
const FICTIONAL_INDUSTRIES: [(&str, &str); 10] = [
    ("Steel", "철강"), ("Chemical", "화학"), ("Bio", "바이오"), ("Games", "게임즈"), ("Networks", "네트웍스"),
    ("Therapeutics", "테라퓨틱스"), ("Energy", "에너지"), ("Foods", "푸드"), ("Mining", "마이닝"), ("Logistics", "로지스틱스"),
];

pub struct SampleAsset {
    pub entry: DirectoryEntry,
    pub path: PricePath,
}

pub fn list_sample_assets() -> Vec<SampleAsset> {
    let named_assets =
        NAMED_ASSETS
            .iter()
            .enumerate()
            .map(
                |(index, (symbol, name, name_ko, market, path))| SampleAsset {
                    entry: build_entry(symbol, name, name_ko, *market, 1e12 / (index + 1) as f64),
                    path: *path,
                },
            );
    let lists = [Kospi, Kosdaq, Nasdaq, Nyse, Amex]
        .into_iter()
        .flat_map(|market| [(market, 1.0), (market, -1.0)]);
    let fictional_assets = lists.enumerate().flat_map(|(list_index, (market, sign))| {
        (0..FICTIONAL_BRANDS.len())
            .map(move |rank| build_fictional_asset(market, sign, list_index, rank))
    });
    named_assets.chain(fictional_assets).collect()
}

/// The regime is +3 and the macro penalty 0.
pub fn get_series_path(series_id: SeriesId) -> PricePath {
    match series_id {
        SeriesId::Benchmark(BenchmarkId::Kospi) => PricePath::new(3_480.0, RISING, 0.9, 0.8),
        SeriesId::Benchmark(BenchmarkId::Kosdaq) => PricePath::new(852.0, RECOVERING, 1.1, -0.5),
        SeriesId::Benchmark(BenchmarkId::Sp500) => PricePath::new(6_690.0, RISING, 0.7, 0.6),
        SeriesId::Benchmark(BenchmarkId::Bitcoin) => BITCOIN_PATH,
        SeriesId::Macro(MacroSeriesId::Vix) => PricePath::new(16.6, FLAT, 6.0, -0.3),
        SeriesId::Macro(MacroSeriesId::Us10y) => PricePath::new(4.12, FLAT, 0.7, -0.4),
        SeriesId::Macro(MacroSeriesId::Dxy) => PricePath::new(97.8, FLAT, 0.25, 0.3),
        SeriesId::UsdKrw => PricePath::new(1_400.0, FLAT, 0.3, 0.0),
    }
}

/// The first ranks of each list are extreme moves, the next unusual, and the rest ordinary.
fn build_fictional_asset(market: Market, sign: f64, list_index: usize, rank: usize) -> SampleAsset {
    let brand_index = (rank * 7 + list_index * 3) % FICTIONAL_BRANDS.len();
    let (brand, brand_ko) = FICTIONAL_BRANDS[brand_index];
    // A brand has a different industry in each of the ten lists, so names and tickers are unique.
    let (industry, industry_ko) =
        FICTIONAL_INDUSTRIES[(brand_index + list_index) % FICTIONAL_INDUSTRIES.len()];
    let mut random = build_random_generator((list_index, rank));
    let (symbol, name_ko, previous_close) = match market.exchange() {
        Exchange::Krx => (
            format!("99{list_index}{rank:02}0"),
            format!("{brand_ko}{industry_ko}"),
            f64::from(random.u32(30..900)) * 100.0,
        ),
        _ => (
            format!("{}{}Z", &brand[..3], &industry[..1]),
            format!("{brand_ko} {industry_ko}"),
            4.0 + random.f64() * 120.0,
        ),
    };
    let trend = [RISING, RECOVERING, FALLING, FLAT][rank % 4];
    let z_score = sign * (0.3 + 4.2 * 0.83_f64.powi(rank as i32));
    SampleAsset {
        entry: build_entry(
            &symbol,
            &format!("{brand} {industry}"),
            &name_ko,
            market,
            1e8,
        ),
        path: PricePath::new(previous_close, trend, 2.2 + random.f64() * 1.4, z_score),
    }
}

fn build_entry(
    symbol: &str,
    name: &str,
    name_ko: &str,
    market: Market,
    size_usd: f64,
) -> DirectoryEntry {
    let symbol = Symbol::parse(symbol).expect("sample symbol is valid");
    DirectoryEntry {
        asset: Asset::new(symbol, name.into(), Some(name_ko.into()), market),
        provider_code: None,
        size_usd,
    }
}
