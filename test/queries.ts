import {screen} from '@testing-library/react-native';
import type {ReactTestInstance} from 'react-test-renderer';

type Name = string | RegExp;

export function getButton(name: Name): ReactTestInstance {
  return screen.getByRole('button', {name});
}

export function getHeading(name: Name): ReactTestInstance {
  return screen.getByRole('heading', {name});
}

/** Returns `Buy` or `Pass` as the open screen shows it, or null when it shows neither. */
export function getDecision(): string | null {
  return (
    screen.queryByRole('heading', {name: /^(Buy|Pass)$/})?.props.children ??
    null
  );
}

export function hasText(text: Name): boolean {
  return screen.queryAllByText(text).length > 0;
}

export function isLoading(): boolean {
  return screen.queryAllByLabelText('Loading').length > 0;
}

/** Returns the text inside `element`, with ` | ` between text nodes and without decorative children. */
export function getText(element: ReactTestInstance): string {
  return element.children
    .filter(child => typeof child === 'string' || !child.props['aria-hidden'])
    .map(child => (typeof child === 'string' ? child : getText(child)))
    .filter(text => text.trim() !== '')
    .join(' | ');
}

/** Returns the text of each visible banner or field error. */
export function getAlerts(): string[] {
  return screen.queryAllByRole('alert').map(getText);
}

/** Returns the text of each visible watchlist row, top to bottom. */
export function getFavoriteRows(): string[] {
  return screen.queryAllByTestId(/^favorite-(?!list)/).map(getText);
}
