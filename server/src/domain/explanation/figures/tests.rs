use proptest::prelude::*;

use super::*;

fn is_grounded(stated_text: &str, input_text: &str) -> bool {
    !contains_ungrounded_figure(stated_text, input_text)
}

#[test]
fn accepts_a_rounded_figure() {
    for (stated_text, input_text) in [
        ("3.2%", "+3.21%"),
        ("3 percent", "-3.21%"),
        ("$187", "$187.42"),
        ("$240", "$243.10"),
        ("$0.0000064", "$0.00000644"),
        ("7만 원", "₩71200"),
    ] {
        assert!(is_grounded(stated_text, input_text), "{stated_text}");
    }
}

#[test]
fn accepts_the_same_amount_in_another_notation() {
    for (stated_text, input_text) in [
        ("7만 1,200원", "₩71200"),
        ("7만1200원", "₩71200"),
        ("71,200 won", "₩71200"),
        ("3조 달러", "$3 Trillion"),
        ("$3T", "$3 Trillion"),
        ("2.6 trillion won", "2조6000억"),
        ("2조 6천억 원", "2.6조"),
        ("9만 5,400달러", "$95400"),
        ("$100,000", "tops 100K"),
        ("$5 billion", "$5 bln"),
        ("$0.26", "26 cents"),
        ("0.25%p", "25bp"),
        ("three percent", "3.21%"),
        ("10% to 15%", "10~15%"),
        ("around 500 jobs", "cuts 500 jobs"),
    ] {
        assert!(is_grounded(stated_text, input_text), "{stated_text}");
    }
}

#[test]
fn rejects_a_different_value() {
    for (stated_text, input_text) in [
        ("3.3%", "3.21%"),
        ("$300", "$257.00"),
        ("closed at 190.10", "$187.42"),
        ("closed at 195", "$187.42"),
        ("$3 billion", "$3 Trillion"),
        ("7만 5,000원", "₩71200"),
        ("seven percent", "3.21%"),
        ("363bp", "3.21%"),
        ("40 cents", "$0.26"),
        ("1-3%", "3.21%"),
    ] {
        assert!(!is_grounded(stated_text, input_text), "{stated_text}");
    }
}

#[test]
fn rejects_a_different_unit() {
    for (stated_text, input_text) in [
        ("$3.21", "3.21%"),
        ("$71,200", "₩71200"),
        ("2.6%", "2.6"),
        ("$2 billion", "€2 billion"),
    ] {
        assert!(!is_grounded(stated_text, input_text), "{stated_text}");
    }
}

#[test]
fn ignores_counts_years_and_citations() {
    assert!(is_grounded(
        "The S&P 500 rose for 3 days, above 2021 highs (8-K, 10-K) [1].",
        ""
    ));
}

#[test]
fn accepts_a_bound_within_one_unit() {
    for (stated_text, input_text) in [
        ("more than 3%", "3.72%"),
        ("3%대", "3.72%"),
        ("3% 넘게", "3.72%"),
        ("7만 원대", "₩78000"),
        ("less than 1%", "0.42%"),
    ] {
        assert!(is_grounded(stated_text, input_text), "{stated_text}");
    }
}

#[test]
fn rejects_a_bound_that_is_false_or_distant() {
    for (stated_text, input_text) in [
        ("more than 4%", "3.21%"),
        ("over 1%", "3.21%"),
        ("2%대", "3.21%"),
        ("under 2%", "3.21%"),
    ] {
        assert!(!is_grounded(stated_text, input_text), "{stated_text}");
    }
}

proptest! {
    #![proptest_config(crate::test_support::build_proptest_config())]

    #[test]
    fn accepts_every_rounding_of_a_price(price in 0.01..1e7_f64, decimal_count in 0..4_usize) {
        let (stated_text, input_text) = (format!("${price:.decimal_count$}"), format!("${price}"));

        prop_assert!(is_grounded(&stated_text, &input_text));
    }

    #[test]
    fn never_returns_a_negative_value(text in r"[0-9$₩%,. 천만억조원kb٣-]{0,40}|\PC*") {
        prop_assert!(extract_figures(&text).iter().all(|figure| figure.value >= 0.0));
    }
}
