import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import '@/i18n';
import { Dialog } from '@/components/dialog';
import { OverlayHost } from '@/components/overlay-host';
import { Sheet } from '@/components/sheet';
import { UiProvider } from '@/components/ui-provider';

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 300, height: 40 } } };

function Providers({ children }) {
  return (
    <UiProvider>
      <OverlayHost>{children}</OverlayHost>
    </UiProvider>
  );
}

const renderOverlays = (overlays) => render(overlays, { wrapper: Providers });

beforeEach(() => AccessibilityInfo.sendAccessibilityEvent.mockClear());

test.each([
  ['sheet', Sheet],
  ['dialog', Dialog],
])('a %s moves the screen reader to its title once', async (_name, Overlay) => {
  await renderOverlays(<Overlay title="Next session" onDismiss={jest.fn()} />);
  const titleView = screen.getByRole('heading', { name: 'Next session' }).parent;

  await fireEvent(titleView, 'layout', LAYOUT_EVENT);
  await fireEvent(titleView, 'layout', LAYOUT_EVENT);

  expect(AccessibilityInfo.sendAccessibilityEvent.mock.calls.map(([, eventType]) => eventType)).toEqual(['focus']);
});

test('a dialog hides the sheet under it from screen readers', async () => {
  await renderOverlays(
    <>
      <Sheet title="Next session" onDismiss={jest.fn()} />
      <Dialog title="Skip this session?" onDismiss={jest.fn()} />
    </>,
  );

  expect(screen.getByRole('heading')).toHaveTextContent('Skip this session?');
});

test('Close dismisses a sheet', async () => {
  const onDismiss = jest.fn();
  await renderOverlays(<Sheet title="Next session" onDismiss={onDismiss} />);

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
