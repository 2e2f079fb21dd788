//! The forms of advice in lowercase English.

use std::sync::LazyLock;

use regex::Regex;

use super::compile_alternatives;

const READER: &str = r"(?:(?:invest|trad|hold|sharehold|stockhold|own|buy|sell|read|beginn|newcom|sav)[eo]rs?|bulls|bears|anyone|everyone|nobody|those|people|one)";
const TRADE_VERB: &str = r"(?:buy|sell|hold|short|trim|add|accumulate|dump|exit|enter|unload|offload|purchase|invest|allocate|hedge|liquidate|rebalance|diversify|overweight|underweight|nibble|own|avoid|wait|stay|keep|reduce|lighten|chase|fade|rotate|pounce|(?:take|book|bank) (?:\w+ )?(?:profits?|gains)|(?:get|jump|step|cash|lock|scale|average|double|load|pile|bail|sit|hang|walk|pick|snap|scoop|back|ease) (?:it |them )?(?:in|into|out|on|up|down|back|aside|away|tight)|go (?:long|short))";
const TRADE_GERUND: &str = r"(?:buying|selling|holding|shorting|trimming|adding|accumulating|exiting|entering|investing|allocating|hedging|owning|avoiding|waiting|staying|keeping|reducing|chasing|averaging|scaling|locking|booking|taking|getting|going|sitting|cashing|jumping|standing)";
const POSITION: &str = r"(?:positions?|exposure|allocations?|weighting|entry|entries|exit|purchases?|stake|stops?|longs?|shorts?|accumulation|trim|profit-taking|patience|caution|approach|stance)";
const EVALUATION: &str = r"(?:good|great|better|best|right|wrong|bad|smart\w*|safe|safe(?:r|st)|ideal|perfect|fine|reasonable|appropriate|justified|attractive|compelling|risky|premature|mistake|preferred|preferable|essential|sane|logical|rational|suitable|way to go)";
const FRONTED_PHRASE: &str =
    r"(?:(?:if|when|once|until|unless|given|with|for|at|after|before|on)\b[^.,]*, )?";
const ADVERBS: &str = r"(?:(?:please|just|now|then|so|but|not|still|also|instead|maybe|perhaps|rather|well|\w+ly),? )*";

/// Verbs that open an imperative without an object: "Stay long", "Be patient".
const OTHER_IMPERATIVE_VERB: &str = r"(?:do|don't|never|always|be|let|let's|go|get|take|make|put|set|use|try|start|stop|consider|think|look|watch|aim|stick|stand|steer|remain|resist|refrain|beware|tread|proceed|leave|grab|limit|cut|lower|raise|increase|build|open|move|switch|shift|ride|size|protect|ignore|skip|pass|favor|prefer|feel|act|bet|run|continue|maintain|dollar-cost|hodl|spread|split|head|deploy|remember|forget|plan to|prepare|hands off)";

static REPORTED_FACT: LazyLock<Regex> = LazyLock::new(|| {
    compile_alternatives(&[
        // Names and noun phrases that contain a trade verb.
        r"\bbest buy\b|\bbuy[ -]now,?[ -]pay[ -]later\b|\b(?:phase|class|series) i\b|\bi/o\b",
        r"\b(?:buy|sell|short|add|hold|stop|take|cut|open|go|lock|run|build|pass)-(?:offs?|backs?|outs?|side|term|dated|ons?|sell\w+|ups?|source|market|private|through|rate|rated)\b",
        r"\b(?:buy|sell|hold),? (?:or|and) (?:buy|sell|hold)\b|\bbuy(?:ing)? back\b|\bwait-and-see (?:mode|mood)\b|\bcaution among\b|\b(?:aims|plans|wants|agreed) to [^.,]*, \w+ [^.,]*\band\b",
        r"\b(?:buy|sell|hold|overweight|underweight|buying|selling) (?:ratings?|recommendations?|orders|volume|pressure|interest|programs?|by|came|was)\b",
        r"\b(?:short|open) (?:sell\w+|interest|covering|squeeze|positions|bets|report|supply|questions?)\b|\bcash position\b|\bhedge funds?\b|\bholding compan\w+",
        r"\b(?:purchase|exit|wait) (?:price|orders?|agreements?|costs?|polls?|volumes?|times?|of)\b",
        // A word that looks like a verb and is the subject: "Move is idiosyncratic", "Lower rates helped".
        r"(?:^|[.;:,] )(?:move|use|cut|increase|raise|shift|exit|buy|overweight) (?:is|was|of|has|looks|appears|came|\w+ined|\w+ated)\b|\bu\.s\. |\w+ this (?:week|month|quarter|year|morning) \w+ed\b|(?:^|[.;:,] )(?:lower|watch|build) (?:\w+ ){1,2}(?:\w+ed|hit|hurt|drove|fell|rose|means?|makes?|helps?|tends?|is|are|was|were)\b",
        // A rating or a headline's label, reported with its author.
        r"\b(?:(?:up|down)grad\w+|rat(?:e[sd]|ing)|cut|kept|keeps|reiterat\w+|maintained|initiated) (?:\w+ ){0,3}(?:to|at|an?|as|its) (?:strong )?(?:buy|sell|hold|overweight|underweight)\b",
        r"\b(?:headline|article) (?:calls|lists|names) [^.,]{0,30} to buy\b",
        // What a company or an authority must do, considers or recommends.
        r"\b(?:board|company|firm|management|regulators?|court|panel|committee|fed|bank|government|proxy \w+|analysts? at) (?:\w+ )?(?:should|consider|recommend(?:s|ed)?|advise[sd]|urge[sd]?)\b",
        r"\b(?:took|had|used|saw|seized|gave) (?:\w+ ){1,5}(?:opportunity|chance|time)\b|\bha(?:ve|s) to wait\b|\bgood time for the\b|\b(?:first|second|third|last) time\b",
        r"\bshould (?:help|lift|boost|benefit|ease|improve|begin|arrive|close (?:in|by)|not be read)\b|\btoo (?:early|soon) to (?:say|tell|know)\b",
        // Explanations addressed to a beginner.
        r"\b(?:you can )?think of\b|\b(?:keep|bear) in mind\b|\bput simply\b|\byou are new to\b|\byou (?:can|may) (?:read|see|hear)\b|\bworth (?:noting|mentioning)\b",
    ])
});

static ADVICE: LazyLock<Regex> = LazyLock::new(|| {
    compile_alternatives(&[
        // First and second person.
        r"\b(?:you|your|yours|yourself|i|my|we|our)\b",
        // Imperatives of known verbs: "Be patient", "If it drops, sell".
        &format!(
            r"(?:^|[.!?;:] |\n){FRONTED_PHRASE}[-( ]*{ADVERBS}{OTHER_IMPERATIVE_VERB}(?:[ .,!]|$)"
        ),
        &format!(
            r"(?:^|[.!?;:,\]] |\n|[—–] ?| - |\bso )[-( ]*{ADVERBS}(?:{TRADE_VERB}|don't|consider|be)\b"
        ),
        // Obligation and advice modals.
        r"\b(?:should|shouldn't|ought|had better|better off|do well to|(?:may|might|will) (?:want|wish|prefer|like) to|(?:might|may) as well|why not|how about|no (?:need|rush|hurry|harm|shame|point))\b",
        &format!(
            r"\b{READER}\b[^.,]{{0,40}}\b(?:must|needs? to|ha(?:ve|s) to|can|could|may|might|would) {ADVERBS}(?:{TRADE_VERB}|consider|use|look|start|take|find|treat|cut|let|think|benefit|afford|be (?:\w+ )?(?:careful|cautious|patient|served|rewarded))\b"
        ),
        r"\b(?:must|can|could|best) (?:\w+ )?be (?:bought|held|avoided|trimmed|accumulated|sized|faded|owned|kept small)\b|\bmust be (?:sold|cut|closed|reduced|kept)\b|\bbest (?:avoided|left|sold|bought|held|kept)\b",
        // Speech acts of advice.
        r"\b(?:(?:are|is|be) (?:\w+ )?(?:encouraged to|urged to|served by)|recommend(?:s|ed|ation)?|advice|advise[sd]?|advisable)\b",
        &format!(
            r"\b(?:consider|suggests?|favou?rs?|argues? (?:for|against)|calls? for|case for|warrants?|justif(?:y|ies)|merits?|supports?|rewards?|(?:time|ripe|candidate) for|(?:{EVALUATION}) (?:\w+ )?for) (?:an? |some )?(?:\w+ )?(?:{TRADE_GERUND}|{POSITION})\b"
        ),
        // Evaluations of a trade: "It pays to wait", "Selling half would be safer".
        r"\b(?:(?:un)?wise(?:r|st)?|prudent|sensible|foolish|warranted|in order[.,]|makes? (?:\w+ )?sense|(?:it|may|might|could|would) (?:\w+ )?pays? to|hurt to|worth (?:an? |the )?(?:\w+ing|look|risk|wait|shot|bet|punt|spot|place|small)|too (?:late|early|soon|risky|cheap|good|expensive) to)\b",
        &format!(
            r"\b(?:time|moment|chance|opportunity|window|place|spot|point|level|day|reason|stock|coin|name|one|(?:move|approach|strategy|play|course|plan|thing|trade|bet|option|idea) (?:\w+ )?(?:is|be)|{EVALUATION}(?: idea| way)?) {ADVERBS}to {ADVERBS}(?:{TRADE_VERB}|be (?:in|out|long|short)|(?:start|build|open|close|take|cut) (?:\w+ ){{0,2}}(?:{POSITION}|{TRADE_GERUND}|losses))\b"
        ),
        &format!(
            r"\b(?:{TRADE_GERUND}|{POSITION})\b[^.,]{{0,50}}\b(?:(?:is|are|be|looks?|seems?|remains?|appears?) (?:an? |the )?(?:\w+ )?{EVALUATION}|pay off|pays|beats)\b"
        ),
        &format!(
            r"\ban? (?:[\w%]+ ){{1,2}}{POSITION} (?:would|could|can|may|might)\b|\b(?:suitable|suited|too \w+|not) (?:only )?for (?:\w+ ){{0,2}}(?:{READER}|{POSITION})\b"
        ),
        &format!(
            r"(?:^|[.!?;:] ){TRADE_GERUND}\b[^.,]{{0,50}}\b(?:is|would|could|can|will|may|might|now|here)\b"
        ),
        &format!(
            r"\b{EVALUATION} (?:\w+ )?(?:move|play|course|approach|strategy|bet|buy|entry|investment|addition|response|choice|option)\b"
        ),
        &format!(
            r"(?:\b(?:is|be|looks like|seems like)|'s) (?:not )?(?:an? |the )(?:\w+ )?{EVALUATION} (?:time|moment|place|price|level|chance|opportunity) (?:to|for)\b"
        ),
        r"\b(?:have|has|is|'s) (?:no|little|every) reason to\b|\b(?:hard|difficult) to (?:pass|resist|ignore)\b|\bdo worse than\b|\bneed (?:not|apply)\b|\bdeserves? an? (?:\w+ )?(?:look|spot|place)\b|\b(?:is|are) for (?:buying|selling)\b",
        // Ratings in the writer's own voice: "The stock is a buy", "It looks cheap".
        r"(?:\b(?:is|are|remains?|looks?|like|makes? (?:it|this|the \w+))|'s) (?:\w+ )?an? (?:[\w-]+ )?(?:buy|sell|hold|short|pass|keeper|steal|bargain|gift|no-brainer)\b",
        r"\b(?:looks?|seems?|shares are|stock is) (?:\w+ )?(?:cheap|attractive|compelling|undervalued|buyable|tempting)\b|(?:^|[.:] )strong (?:buy|sell)\b|\ba must\b|\bmust-(?:own|buy|have stock)\b",
        // Terms that occur only in a trading plan.
        r"\b(?:(?:buying|selling) opportunit\w+|(?:entry|exit|buy) (?:point|zone|signal)|risk.reward|stop.loss(?:es)? (?:at|near|below|under|around)|(?:tight|trailing) stops?|position siz\w+|(?:starter|core) (?:position|holding)|(?:a|any|every|most) (?:[\w-]+ )?portfolios?[.,]|of (?:a|the|total) (?:\w+ )?portfolio|(?:belongs?|place|spot) in [\w -]{0,20}portfolios?|patient investors|better places|place to be|(?:from|to) the sidelines[.,])",
    ])
});

/// A clause's first word, when an object or a particle follows it: "Treat the dip as a gift".
static WORD_BEFORE_OBJECT: LazyLock<Regex> = LazyLock::new(|| {
    compile_alternatives(&[&format!(
        r"(?:^|[.!?;:] |\n|, so ){FRONTED_PHRASE}{ADVERBS}([a-z]+) (?:the|an?|some|any|it|them|this|these|half|part|more|no|only|every|away|aside|into|profits|gains|losses|exposure|positions|cash|money)\b"
    )])
});

/// Function words and inflected forms, which cannot be the verb of an imperative.
static NON_IMPERATIVE_WORD: LazyLock<Regex> = LazyLock::new(|| {
    compile_alternatives(&[
        r"(?:[^s]s|[^e]ed|..ing|ly|day|er|est)$",
        r"^(?:a|an|the|this|that|these|those|it|they|its|their|all|both|each|some|any|no|not|half|most|much|many|more|less|only|such|one|even|just|also|still|yet|now|then|here|there|thus|hence|again|overall|meanwhile|overnight|perhaps|instead|first|second|next|last|net)$",
        r"^(?:and|but|or|nor|so|if|when|once|while|until|unless|because|since|though|although|why|how|what|which|where|who|are|were|had|have|did|fell|rose|up|down|note|imagine|see)$",
        r"^(?:in|on|at|to|of|by|for|from|with|within|without|about|around|above|below|across|against|along|alongside|amid|among|before|behind|beyond|between|despite|given|like|unlike|near|outside|inside|through|throughout|toward|absent|past|\w*(?:tion|ment|ity)|revenue|demand|volume|growth|profit|\w*flow|entry|probe|rally)$",
    ])
});

pub fn contains_advice(text: &str) -> bool {
    let masked_text = REPORTED_FACT.replace_all(text, "_");
    ADVICE.is_match(&masked_text)
        || WORD_BEFORE_OBJECT
            .captures_iter(&masked_text)
            .any(|captures| !NON_IMPERATIVE_WORD.is_match(&captures[1]))
}
