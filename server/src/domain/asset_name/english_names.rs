//! English names of the largest Korean companies, which the Korean listings do not carry.

/// Pairs of KRX code and name, sorted by code.
const ENGLISH_NAMES: &[(&str, &str)] = &[
    ("000100", "Yuhan"),
    ("000150", "Doosan"),
    ("000250", "Sam Chun Dang Pharm"),
    ("000270", "Kia"),
    ("000660", "SK hynix"),
    ("000720", "Hyundai Engineering & Construction"),
    ("000810", "Samsung Fire & Marine Insurance"),
    ("000880", "Hanwha"),
    ("001040", "CJ"),
    ("001570", "Kumyang"),
    ("003230", "Samyang Foods"),
    ("003490", "Korean Air"),
    ("003550", "LG"),
    ("003670", "POSCO Future M"),
    ("004020", "Hyundai Steel"),
    ("004370", "Nongshim"),
    ("005380", "Hyundai Motor"),
    ("005490", "POSCO Holdings"),
    ("005830", "DB Insurance"),
    ("005930", "Samsung Electronics"),
    ("005935", "Samsung Electronics Preferred"),
    ("005940", "NH Investment & Securities"),
    ("006260", "LS"),
    ("006400", "Samsung SDI"),
    ("006800", "Mirae Asset Securities"),
    ("009150", "Samsung Electro-Mechanics"),
    ("009540", "HD Korea Shipbuilding & Offshore Engineering"),
    ("009830", "Hanwha Solutions"),
    ("010120", "LS Electric"),
    ("010130", "Korea Zinc"),
    ("010140", "Samsung Heavy Industries"),
    ("010950", "S-Oil"),
    ("011070", "LG Innotek"),
    ("011170", "Lotte Chemical"),
    ("011200", "HMM"),
    ("012330", "Hyundai Mobis"),
    ("012450", "Hanwha Aerospace"),
    ("015760", "Korea Electric Power"),
    ("016360", "Samsung Securities"),
    ("017670", "SK Telecom"),
    ("018260", "Samsung SDS"),
    ("021240", "Coway"),
    ("024110", "Industrial Bank of Korea"),
    ("028050", "Samsung E&A"),
    ("028260", "Samsung C&T"),
    ("028300", "HLB"),
    ("029780", "Samsung Card"),
    ("030200", "KT"),
    ("032640", "LG Uplus"),
    ("032830", "Samsung Life Insurance"),
    ("033780", "KT&G"),
    ("034020", "Doosan Enerbility"),
    ("034220", "LG Display"),
    ("034730", "SK"),
    ("035420", "NAVER"),
    ("035720", "Kakao"),
    ("035900", "JYP Entertainment"),
    ("036930", "Jusung Engineering"),
    ("039490", "Kiwoom Securities"),
    ("041510", "SM Entertainment"),
    ("042660", "Hanwha Ocean"),
    ("042700", "Hanmi Semiconductor"),
    ("047050", "POSCO International"),
    ("047810", "Korea Aerospace Industries"),
    ("051900", "LG H&H"),
    ("051910", "LG Chem"),
    ("055550", "Shinhan Financial Group"),
    ("058470", "Leeno Industrial"),
    ("064350", "Hyundai Rotem"),
    ("064400", "LG CNS"),
    ("066570", "LG Electronics"),
    ("068270", "Celltrion"),
    ("071050", "Korea Investment Holdings"),
    ("078930", "GS"),
    ("086280", "Hyundai Glovis"),
    ("086520", "EcoPro"),
    ("086790", "Hana Financial Group"),
    ("090430", "Amorepacific"),
    ("096770", "SK Innovation"),
    ("097950", "CJ CheilJedang"),
    ("105560", "KB Financial Group"),
    ("122870", "YG Entertainment"),
    ("128940", "Hanmi Pharmaceutical"),
    ("138040", "Meritz Financial Group"),
    ("139480", "E-mart"),
    ("161390", "Hankook Tire & Technology"),
    ("180640", "Hanjin KAL"),
    ("196170", "Alteogen"),
    ("207940", "Samsung Biologics"),
    ("241560", "Doosan Bobcat"),
    ("247540", "EcoPro BM"),
    ("251270", "Netmarble"),
    ("259960", "Krafton"),
    ("263750", "Pearl Abyss"),
    ("267250", "HD Hyundai"),
    ("267260", "HD Hyundai Electric"),
    ("271560", "Orion"),
    ("272210", "Hanwha Systems"),
    ("277810", "Rainbow Robotics"),
    ("278470", "APR"),
    ("293490", "Kakao Games"),
    ("298040", "Hyosung Heavy Industries"),
    ("307950", "Hyundai AutoEver"),
    ("316140", "Woori Financial Group"),
    ("323410", "KakaoBank"),
    ("326030", "SK Biopharmaceuticals"),
    ("329180", "HD Hyundai Heavy Industries"),
    ("352820", "HYBE"),
    ("373220", "LG Energy Solution"),
    ("377300", "Kakao Pay"),
    ("402340", "SK Square"),
    ("454910", "Doosan Robotics"),
];

/// Returns the English name of the KRX stock `symbol`, if it is one of the largest companies.
pub fn get_english_name(symbol: &str) -> Option<&'static str> {
    let index = ENGLISH_NAMES
        .binary_search_by_key(&symbol, |(code, _)| code)
        .ok()?;
    Some(ENGLISH_NAMES[index].1)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn table_is_sorted_by_code() {
        assert!(ENGLISH_NAMES.is_sorted_by(|left, right| left.0 < right.0));
    }

    #[test]
    fn large_company_has_an_english_name() {
        assert_eq!(get_english_name("005930"), Some("Samsung Electronics"));
    }

    #[test]
    fn other_code_has_no_english_name() {
        assert_eq!(get_english_name("999999"), None);
    }
}
