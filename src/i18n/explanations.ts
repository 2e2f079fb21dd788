import type {Level} from '../api/types';

export type FigureId =
  | 'trendScore'
  | 'regime'
  | 'macro'
  | 'volatility'
  | 'drawdown'
  | 'VIX'
  | 'US10Y'
  | 'DXY'
  | 'zScore'
  | 'entryCeiling'
  | 'allocation';

type Explanations = Record<FigureId, Record<'title' | Level, string>>;

export const enExplanations: Explanations = {
  trendScore: {
    title: 'Trend score',
    beginner:
      'A score out of 100 for how steadily the price has been climbing. Higher is stronger, and a buy needs at least 60.',
    intermediate:
      'It earns 40 points for a price above its 50-day average, 30 when that average is above the 200-day one, and up to 30 for the 3-month return. A buy needs 60.',
    expert:
      '40 if price > SMA50, 30 if SMA50 > SMA200, plus 30 × clamp(3-month return ÷ 20%, 0, 1). Under 200 closes, the SMA200 term is dropped and the rest is scaled by 100 ÷ 70.',
  },
  regime: {
    title: 'Market trend',
    beginner:
      'When the whole market falls, even good picks tend to fall with it. We look at Korean stocks, US stocks and Bitcoin, and want at least two of them heading up.',
    intermediate:
      'The KOSPI, the S&P 500 and Bitcoin each count +1 above their 50-day average and −1 otherwise. A buy needs two of the three above.',
    expert:
      'Regime score: the sum of ±1 for close > SMA50 on KOSPI, S&P 500 and BTC, from −3 to +3. A buy needs ≥ 0.',
  },
  macro: {
    title: 'Macro warnings',
    beginner:
      'Three signs of stress in the wider economy: fear in the stock market, fast-rising interest rates and a fast-rising dollar. One is tolerable; with two, we pass.',
    intermediate:
      'One warning each for a VIX above 25, a 10-year yield up over 0.25 points in 20 days, and a dollar up over 2% in 20 days. One warning trims the size; two mean a pass.',
    expert:
      'Macro penalty, 0 to 3: VIX > 25, US10Y 20-observation change > 25 bp, DXY 20-observation change > 2%. A buy needs ≤ 1.',
  },
  volatility: {
    title: 'Volatility',
    beginner:
      'How much the price jumps around. The higher it is, the bumpier the ride, so we suggest putting in less.',
    intermediate:
      'The size of the last 60 daily moves, scaled to a year. Higher volatility lowers both the entry ceiling and the suggested share of cash.',
    expert:
      'Sample standard deviation of the last 60 simple daily returns × √252, or √365 for crypto.',
  },
  drawdown: {
    title: 'Max drawdown',
    beginner:
      'The most you could have lost in the past year, by buying at the worst time and selling at the bottom. If that is half or more, we pass.',
    intermediate:
      'The largest fall from a peak to a later low in the past year. At 50% or more the verdict is a pass, even after a rebound.',
    expert:
      'Largest decline from the running peak of one year of split-adjusted closes. A buy needs < 50%.',
  },
  VIX: {
    title: 'VIX',
    beginner:
      'Known as the fear index. It rises when investors expect rough days for US stocks. Above 25 counts as a warning.',
    intermediate:
      'The swing that option prices imply for the S&P 500 over the next 30 days. Above 25 is a warning. The arrow shows its 20-day direction.',
    expert:
      'Cboe 30-day implied volatility of the S&P 500. A level > 25 adds 1 to the macro penalty. Arrow: sign of the 20-observation change.',
  },
  US10Y: {
    title: 'US 10-year yield',
    beginner:
      'The interest that the US government pays to borrow for ten years. When it jumps, stocks and coins often struggle, so a fast rise is a warning.',
    intermediate:
      'The benchmark for long-term interest rates. A rise of over 0.25 points in 20 days is a warning. The arrow shows its 20-day direction.',
    expert:
      'US 10-year Treasury yield. A 20-observation change > 25 bp adds 1 to the macro penalty.',
  },
  DXY: {
    title: 'Dollar index',
    beginner:
      'How strong the US dollar is against other major currencies. A fast rise often means that investors are avoiding risk, so it is a warning.',
    intermediate:
      'The dollar against six major currencies. A rise of over 2% in 20 days is a warning. The arrow shows its 20-day direction.',
    expert:
      'ICE US Dollar Index. A 20-observation change > 2% adds 1 to the macro penalty.',
  },
  zScore: {
    title: 'Size of the move',
    beginner:
      'The latest move compared with a normal day for this asset. Twice the normal size is unusual, and three times is extreme.',
    intermediate:
      'The z-score is the day’s change divided by the typical daily change of the 60 days before. From 2 it is unusual, and from 3 extreme.',
    expert:
      'Daily change ÷ sample standard deviation of the 60 prior daily changes (20 at least). |z| ≥ 2 is unusual and |z| ≥ 3 extreme.',
  },
  entryCeiling: {
    title: 'Entry ceiling',
    beginner:
      'The most that we would pay. It sits below the current price, so that you wait for a dip instead of chasing. The price may never get there. On a pass, it is only a price at which to check again.',
    intermediate:
      'The lower of the price and its 20-day average, less half of a typical week’s swing. On a buy it is a limit price; on a pass, only a price at which to check again.',
    expert:
      'min(price, SMA20) × (1 − 0.5 × daily σ × √5), rounded down to the tick. On a pass it is a re-check level, not a trigger.',
  },
  allocation: {
    title: 'Share of your cash',
    beginner:
      'The most of your investable cash to put into this one asset. Jumpier assets get less. Add your cash in Settings to see the amount and the number of shares.',
    intermediate:
      'From 2% to 20% of investable cash: less for higher volatility, and 3 points less with a macro warning. A pass is 0%. Add your cash in Settings to see the amount.',
    expert:
      'clamp(400 ÷ annualized volatility in %, 2, 20) − 3 × macro penalty, floored at 2. 0 on a pass.',
  },
};

export const koExplanations: Explanations = {
  trendScore: {
    title: '추세 점수',
    beginner:
      '가격이 얼마나 꾸준히 올라왔는지를 100점 만점으로 나타내요. 높을수록 강하고, 60점은 돼야 매수예요.',
    intermediate:
      '가격이 50일선 위면 40점, 50일선이 200일선 위면 30점, 3개월 수익률에 따라 최대 30점을 줘요. 60점 이상이어야 매수예요.',
    expert:
      '가격 > SMA50이면 40, SMA50 > SMA200이면 30, 여기에 30 × clamp(3개월 수익률 ÷ 20%, 0, 1). 종가가 200개 미만이면 SMA200 항을 빼고 100 ÷ 70을 곱해요.',
  },
  regime: {
    title: '시장 흐름',
    beginner:
      '시장 전체가 내리면 좋은 종목도 같이 내리기 쉬워요. 국내 주식, 미국 주식, 비트코인 중 둘 이상이 오름세인지 봐요.',
    intermediate:
      '코스피, S&P 500, 비트코인이 50일선 위면 +1, 아니면 −1이에요. 셋 중 둘 이상이 위에 있어야 매수예요.',
    expert:
      '레짐 점수는 코스피, S&P 500, BTC의 종가 > SMA50 여부를 ±1로 합한 값(−3~+3)이에요. 매수 조건은 0 이상이에요.',
  },
  macro: {
    title: '매크로 경고',
    beginner:
      '경제 전반의 긴장 신호 세 가지를 봐요. 증시의 공포, 금리 급등, 달러 급등이에요. 하나는 괜찮지만 둘 이상이면 패스예요.',
    intermediate:
      'VIX 25 초과, 미 10년물 금리 20일간 0.25%p 초과 상승, 달러 지수 20일간 2% 초과 상승이 각각 경고예요. 1개면 비중을 줄이고 2개부터 패스예요.',
    expert:
      '매크로 페널티(0~3)는 VIX > 25, US10Y 20개 관측치 변화 > 25bp, DXY 변화율 > 2%의 개수예요. 매수 조건은 1 이하예요.',
  },
  volatility: {
    title: '변동성',
    beginner:
      '가격이 얼마나 출렁이는지를 나타내요. 높을수록 오르내림이 심해서 더 적게 담도록 제안해요.',
    intermediate:
      '최근 60일의 하루 등락 크기를 1년 기준으로 환산한 값이에요. 높을수록 진입 상한과 투자 비중이 낮아져요.',
    expert:
      '최근 60개 일간 단순수익률의 표본 표준편차 × √252(코인은 √365)예요.',
  },
  drawdown: {
    title: '최대 낙폭',
    beginner:
      '최근 1년 중 가장 나쁜 때 사서 바닥에 팔았다면 잃었을 비율이에요. 절반 이상이면 패스예요.',
    intermediate:
      '최근 1년간 고점에서 이후 저점까지의 가장 큰 하락률이에요. 50% 이상이면 반등했더라도 패스예요.',
    expert:
      '1년 수정 종가의 누적 고점 대비 최대 하락률(MDD)이에요. 매수 조건은 50% 미만이에요.',
  },
  VIX: {
    title: 'VIX',
    beginner:
      '공포지수라고 불러요. 투자자들이 미국 증시가 흔들릴 거라고 볼수록 올라가고, 25를 넘으면 경고예요.',
    intermediate:
      '옵션 가격에 반영된 S&P 500의 향후 30일 예상 변동성이에요. 25를 넘으면 경고이고, 화살표는 20일간의 방향이에요.',
    expert:
      'S&P 500의 30일 내재변동성이에요. 25 초과 시 매크로 페널티 +1. 화살표는 20개 관측치 변화의 부호예요.',
  },
  US10Y: {
    title: '미국 10년물 금리',
    beginner:
      '미국 정부가 10년간 돈을 빌릴 때 내는 이자예요. 갑자기 오르면 주식과 코인이 힘들어질 때가 많아 경고로 봐요.',
    intermediate:
      '장기 금리의 기준이에요. 20일간 0.25%p 넘게 오르면 경고이고, 화살표는 20일간의 방향이에요.',
    expert:
      '미 국채 10년물 수익률이에요. 20개 관측치 변화가 25bp 초과 시 매크로 페널티 +1.',
  },
  DXY: {
    title: '달러 지수',
    beginner:
      '달러가 다른 주요 통화보다 얼마나 강한지를 나타내요. 빠르게 오르면 투자자들이 위험을 피한다는 뜻일 때가 많아 경고로 봐요.',
    intermediate:
      '주요 6개 통화 대비 달러 가치예요. 20일간 2% 넘게 오르면 경고이고, 화살표는 20일간의 방향이에요.',
    expert:
      'ICE 달러 인덱스예요. 20개 관측치 변화율이 2% 초과 시 매크로 페널티 +1.',
  },
  zScore: {
    title: '움직임의 크기',
    beginner:
      '이번 등락을 이 종목의 평소 하루와 비교한 값이에요. 평소의 2배면 이례적, 3배면 극단적이에요.',
    intermediate:
      'z 점수는 당일 등락률을 직전 60일의 평소 등락폭으로 나눈 값이에요. 2부터 이례적, 3부터 극단적이에요.',
    expert:
      '당일 등락률 ÷ 직전 60개(최소 20개) 일간 등락률의 표본 표준편차예요. |z| ≥ 2는 이례적, |z| ≥ 3은 극단적이에요.',
  },
  entryCeiling: {
    title: '진입 상한',
    beginner:
      '이보다 비싸게는 사지 말자는 가격이에요. 쫓아가지 않고 기다리도록 현재가보다 낮게 잡아서, 오지 않을 수도 있어요. 패스일 때는 다시 확인해 볼 가격일 뿐이에요.',
    intermediate:
      '현재가와 20일선 중 낮은 쪽에서 평소 일주일 변동폭의 절반을 뺀 가격이에요. 매수일 때는 지정가, 패스일 때는 다시 확인해 볼 가격이에요.',
    expert:
      'min(현재가, SMA20) × (1 − 0.5 × 일간 σ × √5)를 호가 단위로 내림한 값이에요. 패스일 때는 진입 신호가 아닌 재점검 가격이에요.',
  },
  allocation: {
    title: '투자 비중',
    beginner:
      '투자금 중 이 종목 하나에 넣을 최대 비율이에요. 많이 출렁일수록 줄어들어요. 설정에서 투자금을 넣으면 금액과 수량도 알려드려요.',
    intermediate:
      '투자금의 2~20%예요. 변동성이 클수록 줄고, 매크로 경고가 있으면 3%p를 빼요. 패스는 0%예요. 설정에서 투자금을 넣으면 금액도 보여요.',
    expert:
      'clamp(400 ÷ 연 변동성(%), 2, 20) − 3 × 매크로 페널티, 하한 2예요. 패스는 0이에요.',
  },
};
