//! Readable titles for regulatory filings, in both languages.

use serde::{Deserialize, Serialize};

use crate::domain::language::Language;

/// A form type, 8-K item or DART report keyword, with its English and Korean labels.
type LabelRow = (&'static str, &'static str, &'static str);

/// SEC forms that can explain a move. Ownership forms and correspondence are left out.
const SEC_FORMS: &[LabelRow] = &[
    ("8-K", "current report", "수시 보고"),
    ("6-K", "current report", "수시 보고"),
    ("10-Q", "quarterly report", "분기 보고서"),
    ("10-K", "annual report", "연간 보고서"),
    ("20-F", "annual report", "연간 보고서"),
    ("S-1", "securities registration", "증권 발행 신고"),
    ("S-3", "securities registration", "증권 발행 신고"),
    ("424B", "offering prospectus", "증권 발행 설명서"),
    ("425", "merger communication", "합병 관련 안내"),
    ("SCHEDULE 13D", "large stake reported", "대량 지분 보고"),
    ("SC 13D", "large stake reported", "대량 지분 보고"),
    ("25-NSE", "security removed from listing", "증권 상장 폐지"),
];

/// 8-K items, most newsworthy first.
const SEC_ITEMS: &[LabelRow] = &[
    ("1.03", "bankruptcy", "파산·회생 절차"),
    ("4.02", "past statements unreliable", "과거 재무제표 오류"),
    ("3.01", "listing notice", "상장 요건 관련 통지"),
    ("2.02", "earnings", "실적 발표"),
    ("5.01", "change of control", "경영권 변경"),
    ("2.01", "acquisition or sale completed", "인수·매각 완료"),
    ("1.05", "cybersecurity incident", "보안 사고"),
    ("1.01", "major agreement", "주요 계약 체결"),
    ("1.02", "major agreement ended", "주요 계약 종료"),
    ("2.06", "impairment", "자산 손상"),
    ("2.05", "restructuring costs", "구조조정 비용"),
    ("2.04", "debt accelerated", "채무 조기 상환 사유"),
    ("2.03", "new debt", "신규 차입"),
    ("3.02", "private share sale", "사모 주식 발행"),
    ("5.02", "officer or director change", "임원·이사 변동"),
    ("4.01", "auditor change", "감사인 변경"),
    ("3.03", "change to holder rights", "주주 권리 변경"),
    ("5.03", "charter or bylaw change", "정관 변경"),
    ("5.07", "shareholder vote results", "주주총회 결과"),
    ("1.04", "mine safety", "광산 안전"),
    ("7.01", "investor update", "투자자 안내"),
    ("8.01", "other events", "기타 사항"),
];

const MAX_TITLE_ITEM_COUNT: usize = 2;
const DART_INSIDER_HOLDINGS_KEYWORD: &str = "특정증권등소유상황";

/// Keywords of DART report names. The first match wins, so a specific keyword precedes a general one.
const DART_REPORTS: &[LabelRow] = &[
    (
        DART_INSIDER_HOLDINGS_KEYWORD,
        "insider holdings",
        "임원·주요주주 지분 변동",
    ),
    ("대량보유", "large stake reported", "대량 지분 보고"),
    (
        "소유주식변동",
        "largest shareholder's holdings",
        "최대주주 지분 변동",
    ),
    ("(잠정)실적", "preliminary earnings", "잠정 실적"),
    (
        "손익구조",
        "large change in results",
        "매출·이익 큰 폭 변동",
    ),
    ("분기보고서", "quarterly report", "분기 보고서"),
    ("반기보고서", "half-year report", "반기 보고서"),
    ("사업보고서", "annual report", "사업 보고서"),
    ("공급계약해지", "supply contract ended", "공급 계약 해지"),
    ("공급계약체결", "supply contract", "공급 계약 체결"),
    (
        "유무상증자결정",
        "share offering and bonus issue",
        "유무상증자 결정",
    ),
    ("유상증자결정", "share offering", "유상증자 결정"),
    ("무상증자결정", "bonus issue", "무상증자 결정"),
    ("감자결정", "capital reduction", "감자 결정"),
    (
        "전환사채권발행결정",
        "convertible bond issue",
        "전환사채 발행 결정",
    ),
    ("자기주식취득결정", "share buyback", "자사주 취득 결정"),
    (
        "자기주식처분결정",
        "treasury share sale",
        "자사주 처분 결정",
    ),
    ("주식소각결정", "share cancellation", "주식 소각 결정"),
    ("배당결정", "dividend", "배당 결정"),
    ("합병결정", "merger", "합병 결정"),
    ("회사분할결정", "company split", "회사 분할 결정"),
    ("주식분할결정", "stock split", "주식 분할 결정"),
    ("신규시설투자", "new facility investment", "신규 시설 투자"),
    ("기업설명회", "investor briefing", "기업 설명회"),
];

/// What a filing is, as its registry describes it.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize)]
pub enum Filing {
    /// `form` is the form type, such as `8-K/A`; `items` holds 8-K item numbers, such as `2.02`.
    Sec {
        form: String,
        items: Vec<String>,
    },
    Dart {
        report_name: String,
    },
}

impl Filing {
    /// Returns a title such as "Apple: earnings (8-K)", or `None` for a form that explains no move.
    pub fn format_title(&self, company_name: &str, language: Language) -> Option<String> {
        let subject = match self {
            Self::Sec { form, items } => describe_sec_filing(form, items, language)?,
            Self::Dart { report_name } => describe_dart_filing(report_name, language),
        };
        Some(format!("{company_name}: {subject}"))
    }

    /// Returns whether this is an insider holdings report, which large companies file almost daily.
    pub fn is_routine(&self) -> bool {
        matches!(self, Self::Dart { report_name } if report_name.contains(DART_INSIDER_HOLDINGS_KEYWORD))
    }
}

fn select_label(&(_, english_label, korean_label): &LabelRow, language: Language) -> &'static str {
    match language {
        Language::En => english_label,
        Language::Ko => korean_label,
    }
}

fn describe_sec_filing(form: &str, items: &[String], language: Language) -> Option<String> {
    let base_form = form.trim_end_matches("/A");
    let form_row = SEC_FORMS
        .iter()
        .find(|(key, ..)| base_form == *key || (*key == "424B" && base_form.starts_with(key)))?;
    let mut labels: Vec<&str> = SEC_ITEMS
        .iter()
        .filter(|(key, ..)| items.iter().any(|item| item == key))
        .take(MAX_TITLE_ITEM_COUNT)
        .map(|row| select_label(row, language))
        .collect();
    if labels.is_empty() {
        labels.push(select_label(form_row, language));
    }
    Some(format!("{} ({form})", labels.join(", ")))
}

/// Keeps the official name unless a label covers it. A withdrawn decision or a subsidiary's report
/// contains the same keyword and means something else, so it is never relabelled.
fn describe_dart_filing(report_name: &str, language: Language) -> String {
    let is_qualified = ["철회", "취소", "종속회사", "자회사"]
        .iter()
        .any(|qualifier| report_name.contains(qualifier));
    let row = DART_REPORTS
        .iter()
        .find(|(keyword, ..)| report_name.contains(keyword));
    let Some(row) = row.filter(|_| !is_qualified) else {
        return report_name.to_owned();
    };
    let label = select_label(row, language);
    match (report_name.contains("정정]"), language) {
        (false, _) => label.to_owned(),
        (true, Language::En) => format!("{label} (corrected)"),
        (true, Language::Ko) => format!("{label} (정정)"),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn format_sec_title(form: &str, items: &[&str], language: Language) -> Option<String> {
        let items = items.iter().map(ToString::to_string).collect();
        Filing::Sec {
            form: form.into(),
            items,
        }
        .format_title("Apple", language)
    }

    fn format_dart_title(report_name: &str, language: Language) -> String {
        Filing::Dart {
            report_name: report_name.into(),
        }
        .format_title("Kakao", language)
        .unwrap()
    }

    #[test]
    fn titles_an_8k_by_its_item_without_exhibits() {
        assert_eq!(
            format_sec_title("8-K", &["2.02", "9.01"], Language::En).unwrap(),
            "Apple: earnings (8-K)"
        );
    }

    #[test]
    fn titles_an_8k_in_korean() {
        assert_eq!(
            format_sec_title("8-K", &["2.02"], Language::Ko).unwrap(),
            "Apple: 실적 발표 (8-K)"
        );
    }

    #[test]
    fn names_the_two_most_newsworthy_items() {
        let title = format_sec_title("8-K", &["1.01", "2.02", "8.01"], Language::En);

        assert_eq!(title.unwrap(), "Apple: earnings, major agreement (8-K)");
    }

    #[test]
    fn titles_an_amendment_by_its_base_form() {
        assert_eq!(
            format_sec_title("10-Q/A", &[], Language::En).unwrap(),
            "Apple: quarterly report (10-Q/A)"
        );
    }

    #[test]
    fn titles_every_prospectus_variant() {
        assert_eq!(
            format_sec_title("424B5", &[], Language::En).unwrap(),
            "Apple: offering prospectus (424B5)"
        );
    }

    #[test]
    fn gives_ownership_forms_no_title() {
        for form in ["4", "144", "SC 13G", "SCHEDULE 13G/A"] {
            assert_eq!(format_sec_title(form, &[], Language::En), None, "{form}");
        }
    }

    #[test]
    fn translates_a_known_dart_report() {
        assert_eq!(
            format_dart_title("주요사항보고서(유상증자결정)", Language::En),
            "Kakao: share offering"
        );
    }

    #[test]
    fn marks_a_dart_correction() {
        assert_eq!(
            format_dart_title("[기재정정]현금ㆍ현물배당결정", Language::Ko),
            "Kakao: 배당 결정 (정정)"
        );
    }

    #[test]
    fn keeps_the_official_name_of_an_unknown_dart_report() {
        assert_eq!(
            format_dart_title("소송등의제기", Language::En),
            "Kakao: 소송등의제기"
        );
    }

    #[test]
    fn keeps_the_official_name_of_a_withdrawn_decision() {
        assert_eq!(
            format_dart_title("유상증자결정 철회", Language::En),
            "Kakao: 유상증자결정 철회"
        );
    }
}
