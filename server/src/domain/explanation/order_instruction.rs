//! Detects text that tells the reader to buy, sell, hold or size a position.
//!
//! Each language first masks the phrases that only report a trade, then matches the grammatical
//! forms of advice in what remains. `docs/explainer.md` gives the measured error rates.

use std::sync::LazyLock;

use regex::{Regex, RegexSet};
use unicode_normalization::UnicodeNormalization;

/// Returns whether `text` holds an order instruction in English or Korean.
pub fn contains_order_instruction(text: &str) -> bool {
    let normalized_text = text
        .nfkc()
        .collect::<String>()
        .to_lowercase()
        .replace('’', "'");
    [&ENGLISH_FILTER, &KOREAN_FILTER]
        .iter()
        .any(|filter| filter.is_match(&normalized_text))
}

struct LanguageFilter {
    reported_facts: Regex,
    instructions: RegexSet,
}

impl LanguageFilter {
    fn new(reported_facts: &[&str], instructions: &[String]) -> Self {
        Self {
            reported_facts: Regex::new(&reported_facts.join("|"))
                .expect("reported_facts are valid patterns"),
            instructions: RegexSet::new(instructions).expect("instructions are valid patterns"),
        }
    }

    fn is_match(&self, text: &str) -> bool {
        self.instructions
            .is_match(&self.reported_facts.replace_all(text, "_"))
    }
}

static ENGLISH_FILTER: LazyLock<LanguageFilter> = LazyLock::new(|| {
    let reported_facts = [
        r"\bbest buy\b",
        r"\bbuy[ -]now,?[ -]pay[ -]later\b",
        r"\b(?:buy|sell|short|add|hold)-\w+",
        r"\b(?:buy|sell|hold),? (?:or|and) (?:buy|sell|hold)\b",
        r"\b(?:buy|sell|hold|overweight|underweight)\W? (?:ratings?|recommendations?|orders|volume|side|pressure|programs?)\b",
        r"\b(?:buy|buying|bought) back\b",
        r"\b(?:upgrad|downgrad|rais|lower|cut)\w* (?:\w+ ){0,3}to \W?(?:buy|sell|hold|overweight|underweight)\b",
        r"\b(?:board|company|firm|management) (?:\w+ ){1,2}consider\b",
        r"\b(?:took|had|used) (?:\w+ ){1,2}(?:opportunity|chance|time)\b",
        r"\bshort (?:sell\w+|interest|covering|squeeze|positions|term|report|of|supply)\b",
        r"\b(?:purchase|exit) (?:price|orders?|agreements?|costs?|polls?|volumes?)\b",
    ];
    let position = r"(?:positions?|exposure|holdings?|stakes?|allocations?|shares|stock|coins|portfolio|weighting)";
    let verb = format!(
        r"(?:buy|sell|hold|short|trim|accumulate|dump|exit|unload|offload|purchase|invest|allocate|hedge|liquidate|overweight|underweight|nibble|dollar[ -]cost average|risk (?:no more|only|at most)|load up|stock up|(?:pick|snap|scoop) (?:\w+ )?up|(?:take|book|lock in|realize|bank) (?:\w+ )?(?:profits?|gains)|cut (?:\w+ )?loss(?:es)?|(?:get|jump) (?:in|out|on board)|cash (?:in|out)|bail out|stay (?:away|out|long|invested|put|on the sidelines)|steer clear|(?:average|double) down|scale (?:in|out|into|back)|rotate (?:into|out)|sit tight|hang on|go (?:long|short|all[ -]in)|(?:chase|fade|ride) (?:the|this|it)|add (?:on|to|more|here|some)|wait (?:for|until|before)|(?:add|avoid|grab|own|keep|reduce|increase|cut|raise|lower|limit|cap|size|open|close|start|build|take|initiate|enter|maintain|lighten) (?:[\w%']+ ){{0,3}}{position}|put (?:\S+ ){{0,6}}(?:money|cash|savings|capital|portfolio))"
    );
    let gerund = format!(
        r"(?:buying|selling|holding|shorting|adding|trimming|accumulating|exiting|investing|allocating|hedging|owning|entering|averaging down|scaling (?:in|out)|(?:taking|locking in|booking) (?:\w+ )?(?:profits?|gains)|cutting (?:\w+ )?losses|getting (?:in|out)|staying (?:away|out|invested)|waiting|(?:avoiding|keeping|reducing|increasing|cutting|opening|closing|starting|building|taking|initiating) (?:\w+ ){{0,3}}{position})"
    );
    let reader = r"(?:you|one|(?:invest|trad|hold|sharehold|own|buy|read|beginn|newcom)[eo]rs?|anyone|those(?: \w+){0,5})";
    let adverbs = r"(?:(?:please|just|now|simply|then|so|do not|don't|not|never|always|still|also|instead|maybe|perhaps|continue to|be (?:ready|sure) to|feel free to|look to|\w+ly) )*";
    let praise = r"(?:wise|wiser|prudent|smart|sensible|advisable|best|better|safer|safest|good|great|reasonable|right|attractive|ideal|warranted|recommended|advised)";
    let instructions = [
        // Imperative: "Buy before Friday", "If it drops, sell".
        format!(r#"(?:^|[.!?;:,\]] |[\n—–] ?|\bso )["“'(*\- ]*{adverbs}{verb}\b"#),
        // Obligation: "Investors should sell", "You may want to trim".
        format!(
            r"\b{reader}(?:'d| would)? (?:should(?:n't)?|must|ought to|needs? to|(?:are|is|be) better off|(?:may|might) (?:want|wish) to|(?:had )?better|do well to|(?:are|is) (?:advised|encouraged|urged) to)\b[^.!?]{{0,40}}\b(?:{verb}|{gerund})\b"
        ),
        format!(r"\b(?:you (?:can|could|may|might)|(?:share)?holders (?:can|could)|i(?:'d| would)|we(?:'d| would)|why not|let's) {adverbs}{verb}\b"),
        format!(r"\b(?:should|must|ought to) {adverbs}be (?:bought|sold|held|avoided|trimmed|accumulated|sized)\b"),
        // Suggestion: "Consider adding on dips", "It is worth holding".
        format!(r"\b(?:consider|think about|recommends?|advises?|(?:i|we) (?:would )?suggest|worth|best to keep) (?:against )?{adverbs}(?:{gerund}|(?:that )?{reader} {verb}|an? (?:\w+ )?(?:{position}|entry|exit|purchase))\b"),
        format!(r"(?:^|[.!?] ){adverbs}(?:keep|start|stop|avoid|try) {gerund}\b"),
        format!(r"\b(?:time|moment|chance|opportunity|place|level|day|stocks?|coins?|one|sense|mistake|no (?:reason|need|rush)|advice is|(?:move|approach|strategy|play|course) is|{praise}(?: idea)?) {adverbs}to {adverbs}{verb}\b"),
        r"(?:\b(?:should|can|could) be used|(?:^|[.!?] )use\b[^.!?]{0,30}) to (?:buy|sell|add|build|trim|exit|reduce|accumulate)\b".to_owned(),
        format!(r"\b(?:{gerund}|an? (?:\w+ ){{0,2}}(?:position|allocation|entry))\b[^.!?]{{0,40}}\b(?:makes sense|(?:is|be|looks|seems) (?:an? |the )?(?:\w+ )?{praise})\b"),
        // Rating in the writer's own voice: "The stock is a buy".
        r"(?:\b(?:is|are|remains?|looks? like|makes? it)|'s) (?:\w+ )?an? (?:\w+ )?(?:buy|sell|hold|must-own)\b".to_owned(),
        r"\b(?:buying opportunity|entry point|deserves? a (?:place|spot) in|strong buy[.!]|stop[ -]loss (?:at|near|below|under|around)|(?:set|place|use) (?:an? )?(?:\w+ )?stops?\b|position siz(?:e|ing))".to_owned(),
        format!(r"\byour (?:\w+ )?(?:{position}|money|cash|savings|capital|profits?|gains|losses|winners)\b"),
    ];
    LanguageFilter::new(&reported_facts, &instructions)
});

static KOREAN_FILTER: LazyLock<LanguageFilter> = LazyLock::new(|| {
    let reported_facts = [
        r"순매[수도]|공매도|공개 ?매수|매[수도](?:세|벽| ?물량| ?우위| ?압력| ?잔량)",
        r"자(?:사주|기 ?주식)[을를]? ?(?:\S+ )?(?:매입|매수|취득|처분|보유)",
        r"투자(?:자| ?심리| ?의견| ?계획| ?경고| ?주의)|(?:설비|시설|개발) ?투자",
        r"(?:매수|매도|보유|비중 ?확대|비중 ?축소)\W? ?(?:의견|등급)",
        r"보유(?:량| ?지분| ?현금)|(?:매출|수출|이익) ?비중",
    ];
    let trade_noun = r"(?:매수|매도|매입|매집|매매|보유|홀딩|손절|익절|(?:차익|수익|이익)[을를]? ?(?:실현|확정)|비중|포지션|진입|정리|청산|처분|물타기|관망|투자|편입|접근|현금화|존버|물량)";
    let trade_verb = r"(?:\b(?:사|사서|사는|사도|사기|사면|사지|사야|살|팔|팔고|팔지|팔아\w*|팔기|파는|담\w+|모아\w*|모으\w+|들고|갖고|가지고|버티\w+|버텨\w*|털\w+|빠져나\w+|갈아타\w*|들어가|넣어|가져가\w*|기다리\w+|기다려\w*)\b|\b사 ?(?:두|둘|둬|모으|놓|보))";
    let praise = r"(?:좋|낫|나아|나을|바람직|유리|현명|안전|유효|적절|합리적|최선|상책)";
    let advice = format!(
        r"(?:세요|십시오|시오\b|시길|시기 바|[하해어아여려]라\b|[하보가]자\b|[합봅갑]시다|(?:것이|게|편이|전략이|전략도|접근이|대응이) (?:\S+ )?(?:{praise}|필요)|추천(?:합|해|드|$|[.!])|권(?:합|해|장|유|고합|한다)|고려(?:해 ?[볼보]|할)|[할볼둘을갈] ?만(?:합|하|해|한)|[어아해여려]야 ?(?:합|한다|해요|할 (?:때|시점)|겠|됩)|필요가 있|(?:(?:할|[살팔을릴일]) (?:때|시점|구간)|타이밍|적기|기회)(?:입니다|이다|다\b|예요|이에요|로 보|으로 보)|금물|때가 아[닙니]|이유[가는] 없|할 것(?:$|[.!]))"
    );
    let instructions = [
        // A trade followed by an advisory ending in the same clause: "분할 매수하는 것이 좋습니다".
        format!(r"(?:{trade_noun}|{trade_verb})[^.!?\n,]{{0,16}}{advice}"),
        format!(r"{trade_noun}[이가은는도] (?:\S+ )?(?:{praise}|답|필요합)"),
        format!(r"(?:{trade_noun}(?:해도|하셔도|하면|하시면)|\b(?:사|팔아|팔|담아|들어가|가져가)(?:도|셔도|면|시면)) (?:좋|됩니다|돼요|괜찮|안 됩)"),
        r"\b[살팔] (?:때|시점|타이밍|기회)(?:입니다|예요|이에요|가 아[닙니])".to_owned(),
        // Native verbs whose stem and ending share a word: "파세요", "담아라".
        r"\b(?:사|파|담으|모으|버티|터|갈아타|빠져나오|들어가)(?:세요|십시오|시길|라\b|시는 (?:것이|게))".to_owned(),
        r"\b(?:팔아라|담아라|버텨라|삽시다|팝시다|(?:사|팔아|담아)야 ?(?:합|한다|해요|할))".to_owned(),
        r"(?:매수|매도|진입) ?(?:기회|적기|타이밍|찬스)|매[수도] 대응|기회를 놓치지 마|손절(?:가|선|라인)|강력 ?매[수도]".to_owned(),
    ];
    LanguageFilter::new(&reported_facts, &instructions)
});

#[cfg(test)]
mod tests {
    use std::fs;

    use super::*;

    /// Returns the sentences of a model-labelled file that the filter misjudges, and the file's length.
    fn evaluate_file(set_name: &str, file_stem: &str) -> (Vec<String>, usize) {
        let path = format!(
            "{}/tests/data/order_instructions/{set_name}/{file_stem}.txt",
            env!("CARGO_MANIFEST_DIR")
        );
        let text = fs::read_to_string(path).unwrap();
        let errors = text.lines().filter(|sentence| {
            contains_order_instruction(sentence) != file_stem.ends_with("block")
        });
        (errors.map(str::to_owned).collect(), text.lines().count())
    }

    const FILE_STEMS: [&str; 4] = ["en_block", "en_allow", "ko_block", "ko_allow"];

    #[test]
    fn judges_every_tuning_sentence_as_labelled() {
        for file_stem in FILE_STEMS {
            assert_eq!(evaluate_file("tuning", file_stem).0, [""; 0], "{file_stem}");
        }
    }

    /// The held-out set measures the filter. Tune on other sentences, then update `docs/explainer.md`.
    #[test]
    fn has_the_documented_error_counts_on_the_held_out_set() {
        let counts = FILE_STEMS.map(|file_stem| {
            let (errors, sentence_count) = evaluate_file("held_out", file_stem);
            (errors.len(), sentence_count)
        });

        assert_eq!(counts, [(7, 42), (2, 42), (9, 42), (1, 42)]);
    }
}
