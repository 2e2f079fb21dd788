export const en = {
  common: {
    appName: 'Stock Advisor',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    loading: 'Loading',
    refresh: 'Refresh',
    retry: 'Retry',
    tryAgain: 'Try again',
    sampleData: 'Sample data',
    disclaimer:
      'For reference only. This is not investment advice, and the app places no orders.',
    shortDisclaimer: 'For reference only. Not investment advice.',
  },
  tabs: {
    Verdict: 'Verdict',
    Movers: 'Movers',
    Watchlist: 'Watchlist',
    Settings: 'Settings',
  },
  markets: {
    KOSPI: 'KOSPI',
    KOSDAQ: 'KOSDAQ',
    NASDAQ: 'NASDAQ',
    NYSE: 'NYSE',
    AMEX: 'AMEX',
    CRYPTO: 'Crypto',
  },
  benchmarks: {
    KOSPI: 'KOSPI',
    KOSDAQ: 'KOSDAQ',
    SP500: 'S&P 500',
    BITCOIN: 'Bitcoin',
  },
  macroSeries: {VIX: 'VIX', US10Y: 'US 10Y', DXY: 'Dollar'},
  directions: {up: 'Up', down: 'Down', flat: 'Flat'},
  decisions: {buy: 'Buy', pass: 'Pass'},
  tradingStatus: {halted: 'Halted', delisted: 'Delisted'},
  moveSizes: {normal: 'Usual range', unusual: 'Unusual', extreme: 'Extreme'},
  levels: {
    beginner: 'Beginner',
    intermediate: 'Intermediate',
    expert: 'Expert',
  },
  quoteTime: {
    closed: '{{date}} · as of close',
    delayed: '{{time}} · up to {{minutes}} min delayed',
    afterMarket: '{{time}} · after-market · up to {{minutes}} min delayed',
    absolute: 'As of {{time}}',
  },
  errors: {
    offline: {
      title: 'You’re offline',
      description: 'Check your connection.\nThis will load when you reconnect.',
    },
    unreachable: {
      title: 'Can’t reach the server',
      description: 'Check your connection, then try again.',
    },
    timeout: {
      title: 'The connection is slow',
      description: 'There was no answer in time.\nTry again in a moment.',
    },
    rateLimited: {
      title: 'Too many requests',
      description: 'Wait a minute, then try again.',
    },
    unavailable: {
      title: 'Can’t get current data',
      description: 'Our data source is not answering.\nTry again in a moment.',
    },
    notFound: {
      title: 'Not found',
      description: 'We don’t know this stock or coin.',
    },
    crash: {
      title: 'Something went wrong',
      description: 'Your favorites and settings are safe.',
      action: 'Restart',
    },
  },
  storageErrors: {
    load_failed: {
      title: 'Your saved data could not be read',
      description:
        'It is untouched, but changes are not being saved. Reopen the app.',
    },
    newer_version: {
      title: 'Your data is from a newer version',
      description:
        'It is untouched, but changes are not being saved. Update the app.',
    },
    save_failed: {
      title: 'Changes are not being saved',
      description: 'Free up some storage. What you saved earlier is untouched.',
    },
  },
  stale: {
    prices: 'Showing prices from {{age}}',
    verdict: 'Showing the verdict from {{age}}',
  },
  levelPicker: {
    headline: 'Buy or pass?\nKnow why in seconds.',
    subhead: 'Korean stocks, US stocks and crypto. No sign-up.',
    question: 'What’s your investing level?',
    descriptions: {
      beginner: 'Plain words, no jargon',
      intermediate: 'Key terms and the main numbers',
      expert: 'Short, technical and data first',
    },
    start: 'Start',
  },
  home: {
    title: 'Buy or pass?',
    subtitle: 'Ask about any stock or coin.',
    recent: 'Recent',
    clearRecent: 'Clear',
    noRecent: 'What you look up will be listed here.',
    marketTrend: 'Market trend',
    supportive: 'Supportive',
    cautious: 'Caution',
    watchlist: 'Your watchlist',
    pricesUpdated: 'Prices updated {{age}}',
    seeAll: 'See all',
  },
  search: {
    label: 'Search stocks and coins',
    placeholder: 'Name, ticker or 한글 이름',
    clear: 'Clear search',
    promptTitle: 'Type a name or ticker',
    promptDescription: 'Try Apple, 삼성전자, 005930 or Bitcoin.',
    notFound:
      'Nothing matches “{{query}}”. Check the spelling, or try the ticker.',
    suggestions: 'Did you mean',
    offline:
      'Search needs a connection.\nYour recent searches and watchlist still open.',
    tooLongTitle: 'That’s too long',
    tooLongDescription: 'Use {{maxLength}} characters or fewer.',
  },
  verdict: {
    announcement: '{{name}}: {{decision}}',
    mascot: {
      buy: 'The mascot gives a thumbs-up',
      pass: 'The mascot waves it off',
    },
    ceilingLabel: {buy: 'Pay no more than', pass: 'Wait below'},
    ceilingGap: '{{gap}} below the price',
    allocationLabel: 'Share of your cash',
    allocationWithoutCash: 'The most to put in',
    allocationOnPass: 'Sit this one out',
    shares_one: '{{amount}} · about 1 share',
    shares_other: '{{amount}} · about {{quantity}} shares',
    lessThanOneShare: '{{amount}} · less than one share',
    coins: '{{amount}} · about {{quantity}} {{ticker}}',
    passNote: 'A pass is not a signal to sell.',
    checkAgainNote:
      '{{price}} is a price at which to check again. A lower price alone never makes it a buy.',
    shortHistory: 'Short history',
    shortHistoryNote:
      'With under 200 days of prices, the score skips the 200-day average.',
    expired: 'Expired · {{age}}',
    extremeTitle: 'The latest move is extreme',
    extremeDescription:
      'It is {{multiple}}× the usual daily move. Find out why first.',
    noSavedVerdict:
      'There is no saved verdict for {{name}} yet.\nIt will load when you reconnect.',
    addToWatchlist: 'Add to watchlist',
    whyMoving: 'Why is it moving?',
    inTheNews: 'In the news',
    newsNote: 'Headlines are context. They do not change the verdict.',
  },
  noVerdict: {
    title: 'No verdict',
    lastClose: 'Last close',
    halted: {
      title: 'Trading is halted',
      description:
        'It can’t be bought or sold right now, so we show only its last close.',
    },
    delisted: {
      title: 'No longer listed',
      description: 'It has left the exchange, so we show only its last close.',
    },
    market_data_missing: {
      title: 'Market data is missing',
      description:
        'A market index or macro figure is missing or out of date, and we won’t guess. Try again later.',
    },
    insufficient_history: {
      title: 'Too new to judge',
      description:
        'A verdict needs about three months of prices: 61 trading days.',
    },
    volatility_below_minimum: {
      title: 'The price barely moves',
      description:
        'It behaves like cash or a pegged coin, so trend and risk say nothing about it.',
    },
    extreme_volatility: {
      title: 'Too volatile to price',
      description:
        'Its daily swings are so large that no entry price makes sense.',
    },
  },
  valueView: {
    title: 'Value investor’s view',
    note: 'This measures price, not business value.',
    high_discount: {
      buy: 'Margin of safety present: it is {{distance}} below its 1-year high, and the trend has turned up.',
      pass: 'Margin of safety present at {{distance}} below its 1-year high, but cheap is no reason to hurry.',
    },
    moderate_discount: {
      buy: 'Be patient. It is {{distance}} below its 1-year high, so the margin of safety is thin.',
      pass: 'Be patient. At {{distance}} below its 1-year high, the discount is not enough on its own.',
    },
    low_discount: {
      buy: 'No margin of safety. It is near its 1-year high, so stick to the ceiling.',
      pass: 'No margin of safety. It is near its 1-year high, and you can wait.',
    },
  },
  chart: {
    title: 'Past year',
    titleSince: 'Since {{date}}',
    high: 'High {{price}}',
    low: 'Low {{price}}',
    ceiling: 'Entry ceiling {{price}}',
    price: 'Price',
    average: '50-day average',
    buyDays: 'Days rated Buy',
    summary: 'Price chart: {{points}}. High {{high}}, low {{low}}.',
    held_one: 'Turned to {{decision}} on the latest trading day',
    held_other: '{{decision}} for {{count}} trading days, since {{date}}',
    heldAtLeast: '{{decision}} since at least {{date}}',
  },
  conditions: {
    title: {buy: 'Why Buy', pass: 'Why Pass'},
    metCount: '{{metCount}} of 4 checks met',
    met: 'Check met',
    failed: 'Check not met',
    explain: 'Explains this figure',
    trend: {
      title: 'Trend',
      requirement: 'Needs {{score}} or more',
      target: 'Needs a price at or above {{price}}',
      noTarget: 'No nearby price would do. The trend needs time to turn.',
    },
    regime: {
      title: 'Market',
      requirement: 'Needs 2 of 3 above their 50-day average',
      remedy: 'Needs {{neededCount}} of these back above its 50-day average:',
      benchmarkGap: '{{name}}, now {{gap}} below',
    },
    macro: {
      title: 'Macro',
      warnings_one: '1 warning',
      warnings_other: '{{count}} warnings',
      warning: 'Warning',
      requirement: 'Allows 1 warning at most',
      remedy: 'Needs {{neededCount}} of these:',
      VIX: 'VIX back to {{threshold}} or less',
      US10Y:
        'The 10-year yield up {{threshold}} points or less in 20 days (now {{change}})',
      DXY: 'The dollar up {{threshold}}% or less in 20 days (now {{change}}%)',
    },
    drawdown: {
      title: 'Risk',
      requirement: 'Needs a worst fall under {{limit}}%',
      remedy:
        'It fell from {{peakDate}} to {{troughDate}}. No price repairs that: the fall has to age out of the past year.',
      volatility: 'Volatility',
      perYear: '{{percent}} a year',
      maxDrawdown: 'Max drawdown',
    },
  },
  trackRecord: {
    title: 'Track record',
    method:
      'The same rules, replayed on {{name}} for up to 4 years. Typical change over the next 20 trading days:',
    after: {buy: 'After Buy', pass: 'After Pass'},
    outcome: '{{dayCount}} days · rose {{positiveShare}}',
    tooFew: 'Too few days',
    tooFewDetail: '{{dayCount}} of the {{minDayCount}} needed',
    comparison: {
      buy: 'Here, Buy days did better than Pass days.',
      pass: 'Here, Pass days did better than Buy days.',
      equal: 'Here, Buy days and Pass days did about the same.',
    },
    caveat:
      'These periods overlap, and past results do not predict future ones.',
    tooLittleTitle: 'Too little history',
    tooLittleDescription:
      'There are not enough past days yet to check the rules on this asset.',
  },
  share: {
    action: 'Share',
    failed: 'Couldn’t share the image. Try again.',
    allocation: 'Share of cash',
    drawdown: 'Drawdown',
  },
  movers: {
    subtitle: 'The biggest gainers and losers',
    market: 'Market',
    direction: 'Direction',
    directions: {gainers: 'Gainers', losers: 'Losers'},
    search: 'Search',
    emptyTitle: {gainers: 'No gainers yet', losers: 'No losers yet'},
    emptyDescription:
      'The list fills once {{market}} is trading.\nTry another market.',
  },
  move: {
    buyOrPass: 'Buy or pass?',
    summaryTitle: 'Why it is moving',
    summaryBadge: 'AI summary · {{level}}',
    summaryNote: 'Written {{age}} from the sources. AI can be wrong.',
    summaryUnavailable: 'Summary unavailable',
    summaryUnavailableDetail: 'You can still read the sources below.',
    citation: 'Source {{number}}: {{title}}',
    noNews: 'No clear news; move may be market-wide',
    noNewsDetail: 'We found no recent headline about it.',
    regimeCaption: 'Markets against their 50-day average',
    newsFailed: 'News could not be loaded',
    newsFailedDetail: 'There may be news that we can’t show right now.',
    newsMissing: 'News could not be loaded, so only filings are listed.',
    disclosuresFailed: 'Filings could not be loaded, so one may be missing.',
    sources: 'Sources',
    sourceKinds: {news: 'News', disclosure: 'Disclosure'},
    gaugeTitle: 'How big is this move?',
    gaugeCaption: 'its usual daily move',
    usualMove: 'It usually moves about {{percent}} a day',
    zScore: 'z-score {{zScore}}',
    gaugeLabel: '{{multiple}} times its usual daily move',
    noZScore: 'No usual range to compare with',
    noZScoreDetail: 'This takes at least 20 trading days of changing prices.',
    driverTitle: {
      stock: 'The stock or the market?',
      coin: 'The coin or the market?',
    },
    drivers: {
      ordinary_day: 'An ordinary day: the move is within its usual range.',
      market: 'Mostly the market: it moved along with {{benchmark}}.',
      stock: 'Mostly the stock itself.',
      coin: 'Mostly the coin itself.',
      unknown: 'The figures to compare are not available right now.',
    },
  },
  browser: {
    failedTitle: 'This page didn’t load',
    failedDescription: 'Check your connection, or pick another source.',
  },
  watchlist: {
    count: '{{favoriteCount}} of {{maxCount}}',
    full: '{{favoriteCount}} of {{maxCount}} (full)',
    sorts: {added: 'Added order', change: 'Biggest move'},
    sortLabel: 'Sorted by: {{sort}}',
    emptyTitle: 'No favorites yet',
    emptyDescription: 'Star a stock or coin to follow its daily change.',
    find: 'Find a stock or coin',
    remove: 'Remove',
    removeFavorite: 'Remove from watchlist',
    removed: 'Removed {{name}}',
    undo: 'Undo',
    notUpdated: 'Not updated',
    expiredDecision: '{{decision}}, expired',
    updated: 'updated {{age}}',
    changedTo: 'Now {{decision}}',
    outcomes: {
      added: 'Added {{name}} to your watchlist',
      duplicate: '{{name}} is already on your watchlist',
      limit_reached:
        'Your watchlist is full ({{maxCount}}). Remove one to add another.',
    },
  },
  settings: {
    subtitle: 'Your cash amount never leaves this phone',
    level: 'Investing level',
    cash: 'Investable cash',
    optional: 'Optional',
    currency: 'Currency',
    cashPlaceholder: {KRW: 'e.g. 5,000,000', USD: 'e.g. 10,000'},
    cashHint: 'With an amount, a buy also shows how many shares that is.',
    cashSaved: 'Saved: {{amount}}',
    cashKept: 'Still saved: {{amount}}',
    cashErrors: {
      not_a_number: 'That isn’t an amount. Use digits, like 2,500.',
      not_positive: 'Enter an amount above zero.',
      ambiguous_separator:
        'The commas or dots are unclear. Use commas for thousands and one dot for decimals.',
      ambiguous_unit:
        'That can be read two ways. Add the last unit, like 1억 5천만.',
      currency_mismatch: 'That is another currency. Switch the currency first.',
      too_many_decimals: 'That has more decimals than this currency uses.',
      too_large: 'Enter {{maxAmount}} or less.',
      too_long: 'Use {{maxLength}} characters or fewer.',
    },
    language: 'Language',
    languages: {system: 'System', en: 'English', ko: '한국어'},
    appearance: 'Appearance',
    appearances: {system: 'System', light: 'Light', dark: 'Dark'},
    risingColor: 'Rising prices',
    risingColors: {system: 'By language', green: 'Green', red: 'Red'},
    clearRecent: 'Clear recent searches',
    recentCleared: 'Recent searches cleared',
    dataTitle: 'About the data',
    dataDelay:
      'Prices and news come from public sources. They can be up to 15 minutes delayed while a market is open (20 for Korean stocks from our backup source), and use the closing price after it closes.',
    dataSources:
      'Prices: Naver Finance, Upbit and Yahoo Finance. News: Google News and Yahoo Finance. Filings: SEC EDGAR and DART.',
    privacyTitle: 'Your privacy',
    onPhoneTitle: 'Stays on this phone',
    onPhone:
      'Your cash amount, settings, saved watchlist, recent searches and verdicts. There is no account.',
    onServerTitle: 'What our server sees',
    onServer:
      'The text you search for, the symbols you load, and your level and language. It answers without recording who asked.',
    version: 'Stock Advisor {{version}}',
  },
  methodology: {
    title: 'How verdicts work',
    intro:
      'Every verdict comes from the same fixed rules, worked out on your phone from public prices. It is a Buy only when all four checks are met.',
    checksTitle: 'The four checks',
    trend:
      'A score out of 100: 40 for a price above its 50-day average, 30 when that average is above the 200-day one, and up to 30 for the last three months’ gain. It needs 60.',
    regime:
      'At least two of the KOSPI, the S&P 500 and Bitcoin must be above their 50-day average.',
    macro:
      'There is a warning when the VIX fear index is above 25, when the US 10-year yield rose over 0.25 points in 20 days, and when the dollar rose over 2% in 20 days. One warning is allowed.',
    drawdown: 'Its worst fall in the past year must be under 50%.',
    numbersTitle: 'The price and the size',
    ceiling:
      'The lower of the price and its 20-day average, less half of a typical week’s swing.',
    allocation:
      'From 2% to 20%. The more an asset swings, the smaller the share, and a macro warning takes off 3 points.',
    limitsTitle: 'What it can’t know',
    limits:
      'The rules read prices only. They know nothing about a company’s earnings, the news or your own situation, and on many assets Pass days have done better than Buy days. Check each asset’s track record.',
  },
};

export type Strings = typeof en;
