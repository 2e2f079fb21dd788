import {act, fireEvent, screen} from '@testing-library/react-native';
import {RefreshControl, type AppStateStatus} from 'react-native';
import type {ReactTestInstance} from 'react-test-renderer';

import {SEARCH_DEBOUNCE_MS} from '../src/components/SearchResults';
import {device} from './device';
import {advanceTime, flushUpdates} from './time';

type Name = string | RegExp;

export const CHART_WIDTH = 320;
const ROW_HEIGHT = 60;
/** Covers FlatList's batching and the list's minimum view time. */
const VIEWABILITY_DELAY_MS = 250;

/** Calls `callback` as the platform would, and completes the updates that follow. */
export async function runAndFlush<Result>(
  callback: () => Result,
): Promise<Result> {
  let result!: Result;
  act(() => {
    result = callback();
  });
  await flushUpdates();
  return result;
}

/** Fires `eventName` on `element` and completes the updates that follow. */
export async function sendEvent(
  element: ReactTestInstance,
  eventName: string,
  ...eventData: unknown[]
): Promise<void> {
  fireEvent(element, eventName, ...eventData);
  await flushUpdates();
}

export async function pressButton(name: Name): Promise<void> {
  await sendEvent(screen.getByRole('button', {name}), 'press');
}

export async function pressLink(name: Name): Promise<void> {
  await sendEvent(screen.getByRole('link', {name}), 'press');
}

export async function selectOption(name: Name): Promise<void> {
  await sendEvent(screen.getByRole('radio', {name}), 'press');
}

export async function openTab(name: string): Promise<void> {
  await sendEvent(screen.getByLabelText(name), 'press');
}

/** Replaces the search text, without waiting for the debounce. */
export async function typeSearchText(text: string): Promise<void> {
  await sendEvent(screen.getByRole('searchbox'), 'changeText', text);
}

export async function searchFor(text: string): Promise<void> {
  await typeSearchText(text);
  await advanceTime(SEARCH_DEBOUNCE_MS);
}

async function openSearchResult(symbol: string): Promise<void> {
  await typeSearchText(symbol);
  await sendEvent(screen.getByLabelText(new RegExp(`, ${symbol}, `)), 'press');
}

/** Opens Verdict Result from the Verdict tab's search. */
export async function openVerdict(symbol = 'AAPL'): Promise<void> {
  await openSearchResult(symbol);
}

/** Opens Move Detail from the Movers tab's search. */
export async function openMoveDetail(symbol = 'AAPL'): Promise<void> {
  await openTab('Movers');
  await pressButton('Search');
  await openSearchResult(symbol);
}

/** Pulls down the screen that was opened last. */
export async function pullToRefresh(): Promise<void> {
  const control = screen.UNSAFE_getAllByType(RefreshControl).at(-1);
  await runAndFlush(() => {
    void control?.props.onRefresh();
  });
}

/** Lays out `element`, as the platform does after mounting it. */
async function sendLayout(
  element: ReactTestInstance,
  size: {width: number; height: number},
): Promise<void> {
  await sendEvent(element, 'layout', {
    nativeEvent: {layout: {x: 0, y: 0, ...size}},
  });
}

export async function layOutChart(): Promise<void> {
  const chart = screen.getByLabelText(/^Price chart/);
  await sendLayout(chart, {width: CHART_WIDTH, height: 200});
}

/** Lays out the watchlist with 60-point rows, of which the first `visibleRowCount` are in view. */
export async function layOutWatchlist(visibleRowCount: number): Promise<void> {
  const width = 390;
  screen.getAllByTestId(/^favorite-(?!list)/).forEach((row, index) => {
    const layout = {x: 0, y: index * ROW_HEIGHT, width, height: ROW_HEIGHT};
    fireEvent(findListCell(row), 'layout', {nativeEvent: {layout}});
  });
  await sendLayout(screen.getByTestId('favorite-list'), {
    width,
    height: visibleRowCount * ROW_HEIGHT,
  });
  await advanceTime(VIEWABILITY_DELAY_MS);
}

/** FlatList's cell is the ancestor that tracks both the layout and the focus of a row. */
function findListCell(element: ReactTestInstance): ReactTestInstance {
  const {onLayout, onFocusCapture} = element.props;
  return onLayout && onFocusCapture ? element : findListCell(element.parent!);
}

export function getShareCard(): ReactTestInstance {
  return screen.getByTestId('share-card', {includeHiddenElements: true});
}

/** Presses Share and lays out the card, which starts its capture. */
export async function shareVerdict(): Promise<void> {
  await pressButton('Share');
  await sendLayout(getShareCard(), {width: 360, height: 450});
}

export async function setConnected(isConnected: boolean): Promise<void> {
  await runAndFlush(() => device.setConnected(isConnected));
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  await runAndFlush(() => device.setAppState(status));
}

/** Suspends the app for `durationMs`, during which no timer runs, and returns to it. */
export async function suspendApp(durationMs: number): Promise<void> {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}
