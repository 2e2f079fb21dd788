//! Parser tests on synthetic bodies.

use std::io::{Cursor, Write};

use proptest::prelude::*;
use zip::ZipWriter;
use zip::write::SimpleFileOptions;

use super::*;
use crate::domain::sources::{FeedContent, Filing};
use crate::test_support::{build_proptest_config, parse_time};

type FeedParser = fn(&[u8]) -> ProviderResult<Vec<FeedItem>>;

const FEED_PARSERS: [FeedParser; 4] = [
    google_news::parse_feed,
    yahoo_rss::parse_feed,
    dart::parse_feed,
    edgar::parse_feed,
];
const PUB_DATE: &str = "<pubDate>Fri, 08 Jan 2027 14:00:00 GMT</pubDate>";
const UPDATED: &str = "<updated>2027-01-08T16:30:00-05:00</updated>";

fn build_rss(title: &str, description: &str, date_element: &str) -> Vec<u8> {
    let [title, description] = [title, description].map(quick_xml::escape::escape);
    format!(
        r#"<rss version="2.0"><channel><title>Feed</title><item><title>{title}</title>
        <link>https://www.example.com/story</link><description>{description}</description>{date_element}</item></channel></rss>"#
    )
    .into_bytes()
}

fn build_atom(date_element: &str) -> Vec<u8> {
    format!(
        r#"<feed xmlns="http://www.w3.org/2005/Atom"><entry><category term="8-K"/>
        <content type="text/xml"><size>1 KB</size></content><link href="https://example.com/filing"/>
        <summary type="html">&lt;br&gt;Item 2.02: Results&lt;br&gt;Item 9.01: Exhibits</summary>{date_element}</entry></feed>"#
    )
    .into_bytes()
}

fn build_code_map_archive(xml: &str) -> Vec<u8> {
    let mut writer = ZipWriter::new(Cursor::new(Vec::new()));
    writer
        .start_file("CORPCODE.xml", SimpleFileOptions::default())
        .unwrap();
    writer.write_all(xml.as_bytes()).unwrap();
    writer.finish().unwrap().into_inner()
}

fn parse_google_item(title: &str, description: &str) -> (String, String) {
    let item = google_news::parse_feed(&build_rss(title, description, PUB_DATE))
        .unwrap()
        .remove(0);
    let FeedContent::Article { headline, .. } = item.content else {
        panic!("expected an article, got {:?}", item.content);
    };
    (headline, item.outlet)
}

#[test]
fn google_removes_exactly_the_outlet_from_the_title() {
    let parsed = parse_google_item(
        "Chips - a recap - Q&A - Daily",
        "<a>Chips</a>&nbsp;<font>Q&amp;A - Daily</font>",
    );

    assert_eq!(parsed, ("Chips - a recap".into(), "Q&A - Daily".into()));
}

#[test]
fn google_splits_the_title_when_the_description_names_no_outlet() {
    assert_eq!(
        parse_google_item("Chips - a recap - Daily", ""),
        ("Chips - a recap".into(), "Daily".into())
    );
}

#[test]
fn yahoo_uses_the_host_as_the_outlet() {
    assert_eq!(
        yahoo_rss::parse_feed(&build_rss("Chips", "", PUB_DATE)).unwrap()[0].outlet,
        "example.com"
    );
}

#[test]
fn an_rss_item_without_a_usable_date_is_dropped() {
    for date_element in ["", "<pubDate>yesterday</pubDate>"] {
        assert_eq!(
            yahoo_rss::parse_feed(&build_rss("Chips", "", date_element)),
            Ok(vec![])
        );
    }
}

#[test]
fn dart_keeps_the_report_name_without_the_company() {
    let items =
        dart::parse_feed(&build_rss("(코스닥)가나다 - 계약 - 변경  ", "", PUB_DATE)).unwrap();

    assert_eq!(
        items[0].content,
        FeedContent::Filing(Filing::Dart {
            report_name: "계약 - 변경".into()
        })
    );
}

#[test]
fn edgar_reads_the_form_items_and_acceptance_time() {
    let expected = FeedItem {
        content: FeedContent::Filing(Filing::Sec {
            form: "8-K".into(),
            items: vec!["2.02".into(), "9.01".into()],
        }),
        outlet: "SEC EDGAR".into(),
        published_at: parse_time("2027-01-08T21:30:00Z"),
        url: "https://example.com/filing".into(),
    };

    assert_eq!(edgar::parse_feed(&build_atom(UPDATED)), Ok(vec![expected]));
}

#[test]
fn an_edgar_entry_without_a_date_is_dropped() {
    assert_eq!(edgar::parse_feed(&build_atom("")), Ok(vec![]));
}

#[test]
fn html_is_an_error_and_not_an_empty_feed() {
    for parse_feed in FEED_PARSERS {
        assert!(parse_feed(b"<html><body>Service notice</body></html>").is_err());
    }
}

#[test]
fn the_sec_code_map_pads_the_cik_to_10_digits() {
    let filer_ids = edgar::parse_code_map(br#"{"data": [[4321, "Acme", "ACM-B", null]]}"#);

    assert_eq!(
        filer_ids,
        Ok(FilerIds::from([("ACM-B".into(), "0000004321".into())]))
    );
}

#[test]
fn the_dart_code_map_leaves_out_unlisted_companies() {
    let archive = build_code_map_archive(
        "<result><list><corp_code>00000001</corp_code><stock_code> </stock_code></list>
        <list><corp_code>00000002</corp_code><stock_code>0123A0</stock_code></list></result>",
    );

    assert_eq!(
        dart::parse_code_map(&archive),
        Ok(FilerIds::from([("0123A0".into(), "00000002".into())]))
    );
}

#[test]
fn a_rejected_dart_key_is_an_error_that_names_the_variable() {
    let error = dart::parse_code_map(b"<result><status>010</status></result>").unwrap_err();

    assert!(error.to_string().contains("DART_API_KEY"));
}

proptest! {
    #![proptest_config(build_proptest_config())]

    #[test]
    fn a_corrupted_feed_yields_at_most_its_one_item(index: prop::sample::Index, noise in prop::collection::vec(any::<u8>(), 0..8)) {
        for mut body in [build_rss("가 - 나", "<font>나</font>", PUB_DATE), build_atom(UPDATED)] {
            let offset = index.index(body.len());
            body.splice(offset..=offset, noise.iter().copied());

            for parse_feed in FEED_PARSERS {
                prop_assert!(parse_feed(&body).unwrap_or_default().len() <= 1);
            }
        }
    }

    #[test]
    fn a_truncated_feed_is_never_an_empty_feed(index: prop::sample::Index) {
        for body in [build_rss("가 - 나", "", PUB_DATE), build_atom(UPDATED)] {
            for parse_feed in FEED_PARSERS.into_iter().filter(|parse_feed| parse_feed(&body).is_ok_and(|items| !items.is_empty())) {
                prop_assert_ne!(parse_feed(&body[..index.index(body.len())]), Ok(vec![]));
            }
        }
    }

    #[test]
    fn a_corrupted_dart_archive_yields_at_most_its_one_code(index: prop::sample::Index, byte: u8) {
        let mut archive = build_code_map_archive("<result><list><corp_code>1</corp_code><stock_code>2</stock_code></list></result>");
        *index.get_mut(&mut archive) = byte;

        prop_assert!(dart::parse_code_map(&archive).unwrap_or_default().len() <= 1);
    }

    #[test]
    fn arbitrary_bytes_are_no_sec_code_map(body: Vec<u8>) {
        prop_assert!(edgar::parse_code_map(&body).is_err());
    }
}
