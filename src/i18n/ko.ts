import type {Strings} from './en';

// Hermes lacks Intl.PluralRules, so i18next selects `_one` for a count of 1 in Korean too.
export const ko: Strings = {
  common: {
    appName: '스톡 어드바이저',
    back: '뒤로',
    cancel: '취소',
    close: '닫기',
    loading: '불러오는 중',
    refresh: '새로고침',
    retry: '다시 시도',
    tryAgain: '다시 시도',
    sampleData: '샘플 데이터',
    disclaimer:
      '참고용 정보이며 투자 권유가 아니에요. 이 앱은 주문을 넣지 않아요.',
    shortDisclaimer: '참고용 정보이며 투자 권유가 아니에요.',
  },
  tabs: {
    Verdict: '진단',
    Movers: '급등락',
    Watchlist: '관심종목',
    Settings: '설정',
  },
  markets: {
    KOSPI: '코스피',
    KOSDAQ: '코스닥',
    NASDAQ: '나스닥',
    NYSE: '뉴욕',
    AMEX: '아멕스',
    CRYPTO: '코인',
  },
  benchmarks: {
    KOSPI: '코스피',
    KOSDAQ: '코스닥',
    SP500: 'S&P 500',
    BITCOIN: '비트코인',
  },
  macroSeries: {VIX: 'VIX', US10Y: '미 10년물', DXY: '달러 지수'},
  directions: {up: '상승', down: '하락', flat: '보합'},
  decisions: {buy: '매수', pass: '패스'},
  tradingStatus: {halted: '거래정지', delisted: '상장폐지'},
  moveSizes: {normal: '평소 수준', unusual: '이례적', extreme: '극단적'},
  levels: {beginner: '초보', intermediate: '중급', expert: '전문가'},
  quoteTime: {
    closed: '{{date}} 종가 기준',
    delayed: '{{time}} · 최대 {{minutes}}분 지연',
    afterMarket: '{{time}} · 애프터마켓 · 최대 {{minutes}}분 지연',
    absolute: '{{time}} 기준',
  },
  errors: {
    offline: {
      title: '인터넷 연결이 끊겼어요',
      description: '연결 상태를 확인해 주세요.\n다시 연결되면 바로 불러올게요.',
    },
    unreachable: {
      title: '서버에 연결할 수 없어요',
      description: '연결 상태를 확인하고 다시 시도해 주세요.',
    },
    timeout: {
      title: '연결이 느려요',
      description: '응답이 늦어지고 있어요.\n잠시 후 다시 시도해 주세요.',
    },
    rateLimited: {
      title: '요청이 너무 많아요',
      description: '1분 뒤에 다시 시도해 주세요.',
    },
    unavailable: {
      title: '최신 정보를 가져오지 못했어요',
      description:
        '정보 제공처가 응답하지 않아요.\n잠시 후 다시 시도해 주세요.',
    },
    notFound: {
      title: '종목을 찾을 수 없어요',
      description: '등록되지 않은 종목이에요.',
    },
    crash: {
      title: '문제가 생겼어요',
      description: '관심종목과 설정은 그대로 있어요.',
      action: '다시 시작',
    },
  },
  storageErrors: {
    load_failed: {
      title: '저장된 데이터를 읽지 못했어요',
      description:
        '데이터는 그대로지만 변경 내용은 저장되지 않아요. 앱을 다시 열어 주세요.',
    },
    newer_version: {
      title: '더 새로운 버전에서 저장한 데이터예요',
      description:
        '데이터는 그대로지만 변경 내용은 저장되지 않아요. 앱을 업데이트해 주세요.',
    },
    save_failed: {
      title: '변경 내용이 저장되지 않고 있어요',
      description: '저장 공간을 확보해 주세요. 전에 저장한 내용은 그대로예요.',
    },
  },
  stale: {
    prices: '{{age}} 시세를 보여드려요',
    verdict: '{{age}} 진단을 보여드려요',
  },
  levelPicker: {
    headline: '살까, 말까?\n이유까지 바로 알려드려요.',
    subhead: '국내 주식, 미국 주식, 코인까지. 가입은 필요 없어요.',
    question: '투자 경험이 어느 정도인가요?',
    descriptions: {
      beginner: '어려운 용어 없이 쉽게',
      intermediate: '핵심 용어와 주요 수치까지',
      expert: '데이터 중심으로 짧고 정확하게',
    },
    start: '시작하기',
  },
  home: {
    title: '살까, 말까?',
    subtitle: '주식도 코인도 물어보세요.',
    recent: '최근 검색',
    clearRecent: '지우기',
    noRecent: '찾아본 종목이 여기에 모여요.',
    marketTrend: '시장 흐름',
    supportive: '우호적',
    cautious: '주의',
    watchlist: '내 관심종목',
    pricesUpdated: '{{age}} 시세예요',
    seeAll: '전체 보기',
  },
  search: {
    label: '주식, 코인 검색',
    placeholder: '종목명, 초성, 티커 검색',
    clear: '검색어 지우기',
    promptTitle: '종목명이나 티커를 입력하세요',
    promptDescription: '삼성전자, ㅅㅅㅈㅈ, AAPL, 비트코인처럼 찾아보세요.',
    notFound:
      '“{{query}}” 검색 결과가 없어요. 철자를 확인하거나 종목코드로 찾아보세요.',
    suggestions: '이 종목을 찾으세요?',
    offline:
      '검색하려면 인터넷 연결이 필요해요.\n최근 검색과 관심종목은 열 수 있어요.',
    tooLongTitle: '검색어가 너무 길어요',
    tooLongDescription: '{{maxLength}}자 이내로 입력해 주세요.',
  },
  verdict: {
    announcement: '{{name}}: {{decision}}',
    mascot: {
      buy: '마스코트가 엄지를 들어 보여요',
      pass: '마스코트가 손사래를 쳐요',
    },
    ceilingLabel: {buy: '이 가격까지만 사요', pass: '이 가격 아래를 기다려요'},
    ceilingGap: '현재가보다 {{gap}} 낮아요',
    allocationLabel: '투자 비중',
    allocationWithoutCash: '투자금 중 최대 비중',
    allocationOnPass: '지금은 쉬어 가요',
    shares_one: '{{amount}} · 약 1주',
    shares_other: '{{amount}} · 약 {{quantity}}주',
    lessThanOneShare: '{{amount}} · 1주 미만',
    coins: '{{amount}} · 약 {{quantity}} {{ticker}}',
    passNote: '패스는 매도 신호가 아니에요.',
    checkAgainNote:
      '{{price}} 아래로 내려오면 다시 확인해 보세요. 가격이 내린 것만으로 매수가 되지는 않아요.',
    shortHistory: '짧은 거래 이력',
    shortHistoryNote: '거래일이 200일이 안 돼 200일선 없이 계산했어요.',
    expired: '만료됨 · {{age}} 진단',
    extremeTitle: '최근 등락이 극단적이에요',
    extremeDescription:
      '평소 하루 등락의 {{multiple}}배예요. 이유부터 확인해 보세요.',
    noSavedVerdict:
      '저장된 {{name}} 진단이 아직 없어요.\n다시 연결되면 바로 불러올게요.',
    addToWatchlist: '관심종목 추가',
    whyMoving: '왜 움직이나요?',
    inTheNews: '관련 소식',
    newsNote: '뉴스는 참고용이며 진단에는 반영되지 않아요.',
  },
  noVerdict: {
    title: '진단 불가',
    lastClose: '마지막 종가',
    halted: {
      title: '거래가 정지된 종목이에요',
      description: '지금은 사고팔 수 없어서 마지막 종가만 보여드려요.',
    },
    delisted: {
      title: '상장폐지된 종목이에요',
      description: '더 이상 거래되지 않아 마지막 종가만 보여드려요.',
    },
    market_data_missing: {
      title: '시장 정보가 빠져 있어요',
      description:
        '지수나 매크로 지표가 없거나 오래됐어요. 추측으로 진단하지 않으니 나중에 다시 시도해 주세요.',
    },
    insufficient_history: {
      title: '아직 판단하기 일러요',
      description: '진단하려면 약 3개월, 61거래일의 시세가 필요해요.',
    },
    volatility_below_minimum: {
      title: '가격이 거의 움직이지 않아요',
      description:
        '현금성 자산이나 스테이블코인처럼 움직여서 추세와 위험을 따질 수 없어요.',
    },
    extreme_volatility: {
      title: '변동이 너무 커요',
      description: '하루 등락이 너무 커서 진입 가격을 정할 수 없어요.',
    },
  },
  valueView: {
    title: '가치투자자의 한마디',
    note: '기업 가치가 아닌 가격만 본 의견이에요.',
    high_discount: {
      buy: '1년 최고가보다 {{distance}} 낮아 안전마진이 있고, 추세도 돌아섰어요.',
      pass: '1년 최고가보다 {{distance}} 낮아 안전마진이 있어요. 싸다고 서두를 필요는 없어요.',
    },
    moderate_discount: {
      buy: '1년 최고가보다 {{distance}} 낮아 안전마진이 얇아요. 느긋하게 접근하세요.',
      pass: '1년 최고가보다 {{distance}} 낮지만 그것만으로는 부족해요. 느긋하게 기다리세요.',
    },
    low_discount: {
      buy: '1년 최고가에 가까워 안전마진이 없어요. 진입 상한을 꼭 지키세요.',
      pass: '1년 최고가에 가까워 안전마진이 없어요. 기다려도 늦지 않아요.',
    },
  },
  chart: {
    title: '최근 1년',
    titleSince: '{{date}} 이후',
    high: '최고 {{price}}',
    low: '최저 {{price}}',
    ceiling: '진입 상한 {{price}}',
    price: '종가',
    average: '50일선',
    buyDays: '매수 진단일',
    summary: '가격 차트: {{points}}. 최고 {{high}}, 최저 {{low}}.',
    held_one: '최근 거래일에 {{decision}}로 바뀌었어요',
    held_other: '{{date}}부터 {{count}}거래일째 {{decision}}예요',
    heldAtLeast: '적어도 {{date}}부터 계속 {{decision}}예요',
  },
  conditions: {
    title: {buy: '매수인 이유', pass: '패스인 이유'},
    metCount: '4개 중 {{metCount}}개 충족',
    met: '충족',
    failed: '미충족',
    explain: '이 수치의 설명을 열어요',
    trend: {
      title: '추세',
      requirement: '{{score}}점 이상이어야 해요',
      target: '가격이 {{price}} 이상이면 충족해요',
      noTarget:
        '가까운 가격으로는 충족할 수 없어요. 추세가 돌아설 시간이 필요해요.',
    },
    regime: {
      title: '시장',
      requirement: '3개 중 2개가 50일선 위에 있어야 해요',
      remedy: '다음 중 {{neededCount}}개가 50일선을 회복해야 해요',
      benchmarkGap: '{{name}}: 지금 {{gap}} 아래',
    },
    macro: {
      title: '매크로',
      warnings_one: '경고 1개',
      warnings_other: '경고 {{count}}개',
      warning: '경고',
      requirement: '경고는 1개까지만 허용해요',
      remedy: '다음 중 {{neededCount}}개가 필요해요',
      VIX: 'VIX {{threshold}} 이하로 하락',
      US10Y:
        '미 10년물 금리 20일 상승폭 {{threshold}}%p 이하 (지금 {{change}}%p)',
      DXY: '달러 지수 20일 상승률 {{threshold}}% 이하 (지금 {{change}}%)',
    },
    drawdown: {
      title: '위험',
      requirement: '최대 낙폭이 {{limit}}% 미만이어야 해요',
      remedy:
        '{{peakDate}}부터 {{troughDate}}까지 하락했어요. 가격이 올라도 지워지지 않고, 이 하락이 최근 1년에서 벗어나야 해요.',
      volatility: '변동성',
      perYear: '연 {{percent}}',
      maxDrawdown: '최대 낙폭',
    },
  },
  trackRecord: {
    title: '과거 성적',
    method:
      '{{name}}에 같은 규칙을 최대 4년간 적용해 봤어요. 20거래일 뒤 수익률의 중앙값이에요.',
    after: {buy: '매수 진단 후', pass: '패스 진단 후'},
    outcome: '{{dayCount}}일 중 {{positiveShare}} 상승',
    tooFew: '표본 부족',
    tooFewDetail: '필요한 {{minDayCount}}일 중 {{dayCount}}일',
    comparison: {
      buy: '이 종목은 매수 진단 후의 성적이 더 좋았어요.',
      pass: '이 종목은 패스 진단 후의 성적이 더 좋았어요.',
      equal: '이 종목은 매수와 패스 진단 후의 성적이 비슷했어요.',
    },
    caveat: '기간이 서로 겹치며, 과거 성적이 미래 수익을 보장하지 않아요.',
    tooLittleTitle: '거래 이력이 부족해요',
    tooLittleDescription: '규칙을 검증하기에는 지난 거래일이 아직 적어요.',
  },
  share: {
    action: '공유',
    failed: '이미지를 공유하지 못했어요. 다시 시도해 주세요.',
    allocation: '투자 비중',
    drawdown: '최대 낙폭',
  },
  movers: {
    subtitle: '가장 많이 오르고 내린 종목',
    market: '시장',
    direction: '등락',
    directions: {gainers: '급상승', losers: '급하락'},
    search: '검색',
    emptyTitle: {
      gainers: '아직 오른 종목이 없어요',
      losers: '아직 내린 종목이 없어요',
    },
    emptyDescription:
      '{{market}} 거래가 시작되면 채워져요.\n다른 시장도 살펴보세요.',
  },
  move: {
    buyOrPass: '살까, 말까?',
    summaryTitle: '왜 움직이나요?',
    summaryBadge: 'AI 요약 · {{level}}',
    summaryNote: '{{age}} 출처를 보고 작성했어요. AI는 틀릴 수 있어요.',
    summaryUnavailable: '요약을 불러오지 못했어요',
    summaryUnavailableDetail: '아래 출처는 바로 볼 수 있어요.',
    citation: '출처 {{number}}: {{title}}',
    noNews: '뚜렷한 뉴스가 없어요',
    noNewsDetail: '시장 전체의 움직임일 수 있어요.',
    regimeCaption: '50일선 기준 시장 흐름',
    newsFailed: '뉴스를 불러오지 못했어요',
    newsFailedDetail: '지금 보여드리지 못하는 소식이 있을 수 있어요.',
    newsMissing: '뉴스를 불러오지 못해 공시만 보여드려요.',
    disclosuresFailed: '공시를 불러오지 못해 빠진 내용이 있을 수 있어요.',
    sources: '출처',
    sourceKinds: {news: '뉴스', disclosure: '공시'},
    gaugeTitle: '얼마나 큰 움직임인가요?',
    gaugeCaption: '평소 하루 등락 대비',
    usualMove: '평소에는 하루 {{percent}}쯤 움직여요',
    zScore: 'z 점수 {{zScore}}',
    gaugeLabel: '평소 하루 등락의 {{multiple}}배',
    noZScore: '비교할 평소 등락이 없어요',
    noZScoreDetail: '가격이 움직인 기록이 20거래일 이상 필요해요.',
    driverTitle: {
      stock: '종목 때문일까, 시장 때문일까?',
      coin: '코인 때문일까, 시장 때문일까?',
    },
    drivers: {
      ordinary_day: '평소 범위 안에서 움직인 평범한 날이에요.',
      market: '주로 시장 영향이에요. {{benchmark}} 흐름을 따라 움직였어요.',
      stock: '주로 종목 자체의 영향이에요.',
      coin: '주로 코인 자체의 영향이에요.',
      unknown: '비교할 수치를 지금은 가져올 수 없어요.',
    },
  },
  browser: {
    failedTitle: '페이지를 열지 못했어요',
    failedDescription:
      '연결 상태를 확인하거나, 돌아가서 다른 출처를 열어 보세요.',
  },
  watchlist: {
    count: '{{favoriteCount}} / {{maxCount}}개',
    full: '{{favoriteCount}} / {{maxCount}}개 (가득 참)',
    sorts: {added: '추가한 순', change: '등락 큰 순'},
    sortLabel: '정렬: {{sort}}',
    emptyTitle: '아직 관심종목이 없어요',
    emptyDescription: '별을 눌러 담으면 매일 등락을 볼 수 있어요.',
    find: '종목 찾아보기',
    remove: '삭제',
    removeFavorite: '관심종목에서 삭제',
    removed: '{{name}} 삭제했어요',
    undo: '되돌리기',
    notUpdated: '갱신 실패',
    expiredDecision: '{{decision}}, 만료됨',
    updated: '{{age}} 갱신',
    changedTo: '{{decision}} 전환',
    outcomes: {
      added: '{{name}} 관심종목에 담았어요',
      duplicate: '{{name}}, 이미 관심종목에 있어요',
      limit_reached:
        '관심종목은 {{maxCount}}개까지 담을 수 있어요. 하나를 삭제하고 담아 주세요.',
    },
  },
  settings: {
    subtitle: '투자금은 이 휴대폰 밖으로 나가지 않아요',
    level: '투자 경험',
    cash: '투자 가능 금액',
    optional: '선택',
    currency: '통화',
    cashPlaceholder: {KRW: '예: 500만', USD: '예: 10,000'},
    cashHint: '금액을 넣으면 매수 진단에서 몇 주인지도 알려드려요.',
    cashSaved: '저장된 금액: {{amount}}',
    cashKept: '기존 금액 {{amount}} 그대로 저장돼 있어요',
    cashErrors: {
      not_a_number:
        '금액으로 읽을 수 없어요. 2,500이나 500만처럼 입력해 주세요.',
      not_positive: '0보다 큰 금액을 입력해 주세요.',
      ambiguous_separator:
        '쉼표나 점의 위치가 헷갈려요. 천 단위는 쉼표, 소수점은 점 하나로 써 주세요.',
      ambiguous_unit:
        '두 가지로 읽힐 수 있어요. 1억 5천만처럼 끝 단위까지 써 주세요.',
      currency_mismatch: '선택한 통화와 달라요. 통화를 먼저 바꿔 주세요.',
      too_many_decimals: '이 통화에서 쓰는 것보다 소수점 자리가 많아요.',
      too_large: '{{maxAmount}} 이하로 입력해 주세요.',
      too_long: '{{maxLength}}자 이내로 입력해 주세요.',
    },
    language: '언어',
    languages: {system: '시스템 설정', en: 'English', ko: '한국어'},
    appearance: '화면 모드',
    appearances: {system: '시스템 설정', light: '라이트', dark: '다크'},
    risingColor: '상승 색상',
    risingColors: {system: '언어에 맞춤', green: '초록', red: '빨강'},
    clearRecent: '최근 검색 지우기',
    recentCleared: '최근 검색을 지웠어요',
    dataTitle: '데이터 안내',
    dataDelay:
      '시세와 뉴스는 공개된 출처에서 가져와요. 장중에는 최대 15분(예비 출처의 국내 주식은 20분) 지연될 수 있고, 장 마감 후에는 종가를 써요.',
    dataSources:
      '시세: 네이버 증권, 업비트, Yahoo Finance. 뉴스: Google 뉴스, Yahoo Finance. 공시: SEC EDGAR, DART.',
    privacyTitle: '개인정보',
    onPhoneTitle: '이 휴대폰에만 저장돼요',
    onPhone:
      '투자금, 설정, 관심종목 목록, 최근 검색, 진단 결과. 계정은 따로 없어요.',
    onServerTitle: '서버로 전달돼요',
    onServer:
      '검색어, 조회하는 종목, 투자 경험과 언어. 누가 요청했는지는 기록하지 않아요.',
    version: '스톡 어드바이저 {{version}}',
  },
  methodology: {
    title: '진단 기준 알아보기',
    intro:
      '모든 진단은 공개된 시세와 정해진 규칙으로 이 휴대폰에서 계산해요. 네 가지 조건을 모두 충족해야 매수예요.',
    checksTitle: '네 가지 조건',
    trend:
      '100점 만점이에요. 가격이 50일선 위면 40점, 50일선이 200일선 위면 30점, 최근 3개월 수익률에 따라 최대 30점을 줘요. 60점 이상이어야 해요.',
    regime: '코스피, S&P 500, 비트코인 중 2개 이상이 50일선 위에 있어야 해요.',
    macro:
      '공포지수 VIX가 25를 넘거나, 미 10년물 금리가 20일간 0.25%p 넘게 오르거나, 달러 지수가 20일간 2% 넘게 오르면 각각 경고예요. 경고는 1개까지 허용해요.',
    drawdown: '최근 1년의 최대 낙폭이 50% 미만이어야 해요.',
    numbersTitle: '가격과 비중',
    ceiling:
      '현재가와 20일선 중 낮은 쪽에서 평소 일주일 변동폭의 절반을 뺀 가격이에요.',
    allocation:
      '2%에서 20% 사이예요. 많이 출렁이는 종목일수록 줄어들고, 매크로 경고가 있으면 3%p를 빼요.',
    limitsTitle: '알 수 없는 것',
    limits:
      '규칙은 가격만 봐요. 기업 실적, 뉴스, 내 사정은 알지 못하고, 패스 진단 후의 성적이 더 좋았던 종목도 많아요. 종목마다 과거 성적을 확인해 보세요.',
  },
};
