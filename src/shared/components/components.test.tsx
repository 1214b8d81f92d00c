import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { useState, type ReactElement } from 'react';

import { AdaptersContext } from '@/shared/adapters';
import { LanguageContext, type Language } from '@/shared/i18n';

import { createFakeAdapters } from '../../../dev/fakes';
import { advanceTime } from '../../../dev/testing/render-app';
import {
  Avatar,
  Button,
  ConfirmSheet,
  Screen,
  Sheet,
  Stepper,
  Text,
  ToastProvider,
  Toggle,
  useToast,
} from '.';

const HIDDEN = { includeHiddenElements: true };

function renderComponent(element: ReactElement, language: Language = 'en') {
  const adapters = createFakeAdapters();
  const routes = { index: () => null, component: () => element };
  const router = renderRouter(routes, {
    initialUrl: '/component',
    wrapper: ({ children }) => (
      <AdaptersContext value={adapters}>
        <LanguageContext value={language}>{children}</LanguageContext>
      </AdaptersContext>
    ),
  });
  return { adapters, router };
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

describe('Stepper', () => {
  function renderStepper(initialValue: number) {
    const onChange = jest.fn();
    function GoalStepper() {
      const [value, setValue] = useState(initialValue);
      onChange.mockImplementation(setValue);
      return <Stepper label="Goal" value={value} onChange={onChange} min={15} max={60} step={5} />;
    }
    renderComponent(<GoalStepper />);
    return { onChange, input: screen.getByLabelText('Goal') };
  }

  test.each([
    [20, 'Increase Goal', '25'],
    [20, 'Decrease Goal', '15'],
    [22, 'Increase Goal', '25'],
    [22, 'Decrease Goal', '20'],
    [500, 'Decrease Goal', '60'],
    [NaN, 'Increase Goal', '15'],
  ])('from %d, "%s" gives %s', (initialValue, buttonName, expectedText) => {
    const { input } = renderStepper(initialValue);
    fireEvent.press(getButton(buttonName));
    expect(input).toHaveDisplayValue(expectedText);
  });

  test.each([
    ['45', 45],
    [' 45 ', 45],
    ['999', 999],
    ['', NaN],
    ['2,5', NaN],
  ])('keeps the typed text "%s" and reports %d', (text, expectedValue) => {
    const { input, onChange } = renderStepper(20);
    fireEvent.changeText(input, text);
    expect(onChange).toHaveBeenLastCalledWith(expectedValue);
    expect(input.props.value).toBe(text);
  });

  test('a held button repeats up to the limit, and is then disabled', async () => {
    const { input } = renderStepper(40);
    fireEvent(getButton('Increase Goal'), 'longPress');
    for (let tickIndex = 0; tickIndex < 10; tickIndex += 1) await advanceTime(100);
    expect(input).toHaveDisplayValue('60');
    expect(getButton('Increase Goal')).toBeDisabled();
  });

  test('releasing a held button stops the repeat', async () => {
    const { input } = renderStepper(20);
    fireEvent(getButton('Increase Goal'), 'longPress');
    fireEvent(getButton('Increase Goal'), 'pressOut');
    await advanceTime(1000);
    expect(input).toHaveDisplayValue('25');
  });
});

describe('Avatar', () => {
  test.each([
    ['ilker', 'en', 'I'],
    ['ilker', 'tr', 'İ'],
    ['ırmak', 'tr', 'I'],
    ['👩🏽‍💻 Ece', 'en', '👩🏽‍💻'],
    ['🇹🇷🇩🇪 Can', 'en', '🇹🇷'],
  ] as const)('the initial of "%s" in %s is %s', (displayName, language, expectedInitial) => {
    renderComponent(<Avatar user={{ id: 'a', displayName, avatarUrl: null }} />, language);
    expect(screen.getByText(expectedInitial, HIDDEN)).toBeOnTheScreen();
  });

  test('loads avatarUrl from the API server', () => {
    const user = { id: 'a', displayName: 'Ece', avatarUrl: '/avatars/a.jpg' };
    const { adapters } = renderComponent(<Avatar user={user} />);
    expect(screen.getByTestId('avatar-image', HIDDEN)).toHaveProp('source', [
      { uri: `${adapters.http.baseUrl}/avatars/a.jpg` },
    ]);
  });
});

describe('ConfirmSheet', () => {
  function renderConfirmSheet({ isLoading = false } = {}) {
    const callbacks = { onConfirm: jest.fn(), onClosed: jest.fn() };
    function DeleteSheet() {
      const [isOpen, setIsOpen] = useState(true);
      return (
        <ConfirmSheet
          {...callbacks}
          isOpen={isOpen}
          isLoading={isLoading}
          title="Delete Thesis?"
          message="Your history stays."
          confirmLabel="Delete"
          onCancel={() => setIsOpen(false)}
        />
      );
    }
    renderComponent(<DeleteSheet />);
    return callbacks;
  }

  test('the confirm button calls onConfirm', () => {
    const { onConfirm } = renderConfirmSheet();
    fireEvent.press(getButton('Delete'));
    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  test('onClosed is called only after the modal has unmounted', async () => {
    const { onClosed } = renderConfirmSheet();
    fireEvent.press(getButton('Cancel'));
    await advanceTime(220);
    expect(screen.queryByText('Delete Thesis?')).toBeNull();
    expect(onClosed).not.toHaveBeenCalled();
    await advanceTime(100);
    expect(onClosed).toHaveBeenCalledTimes(1);
  });

  test("Android's back button closes it", async () => {
    renderConfirmSheet();
    fireEvent(screen.getByText('Delete Thesis?'), 'requestClose');
    await advanceTime(1000);
    expect(screen.queryByText('Delete Thesis?')).toBeNull();
  });

  test('while loading, it ignores every button', async () => {
    const { onConfirm } = renderConfirmSheet({ isLoading: true });
    ['Delete', 'Cancel', 'Close'].forEach((name) => fireEvent.press(getButton(name)));
    await advanceTime(1000);
    expect(onConfirm).not.toHaveBeenCalled();
    expect(screen.getByText('Delete Thesis?')).toBeOnTheScreen();
  });
});

describe('two open sheets', () => {
  function ClosableSheet({ title }: { title: string }) {
    const [isOpen, setIsOpen] = useState(true);
    return (
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        {null}
      </Sheet>
    );
  }

  beforeEach(() => {
    renderComponent(
      <>
        <ClosableSheet title="First" />
        <ClosableSheet title="Second" />
      </>,
    );
  });

  test('only the first is shown', () => {
    expect(screen.getByText('First')).toBeOnTheScreen();
    expect(screen.queryByText('Second', HIDDEN)).toBeNull();
  });

  test("the second is shown only after the first one's native dismissal", async () => {
    fireEvent.press(getButton('Close'));
    await advanceTime(220);
    expect(screen.queryByText('Second', HIDDEN)).toBeNull();
    await advanceTime(100);
    expect(screen.getByText('Second')).toBeOnTheScreen();
  });
});

test('Text gives the f of "fi" its own font size, which prevents the ligature', () => {
  renderComponent(<Text style={{ fontSize: 20 }}>Profil fotoğrafı</Text>);
  expect(screen.getByText('Profil fotoğrafı')).toBeOnTheScreen();
  expect(screen.getByText('f')).toHaveStyle({ fontSize: 19.98 });
});

test('a toast disappears by itself', async () => {
  function SaveButton() {
    const { showToast } = useToast();
    return <Button label="Save" onPress={() => showToast({ message: 'Saved' })} />;
  }
  renderComponent(
    <ToastProvider>
      <SaveButton />
    </ToastProvider>,
  );
  fireEvent.press(getButton('Save'));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  await advanceTime(5000);
  expect(screen.queryByText('Saved')).toBeNull();
});

test('pressing a checked Toggle reports false', () => {
  const onChange = jest.fn();
  renderComponent(<Toggle label="Sound" value onChange={onChange} />);
  fireEvent.press(screen.getByRole('switch', { name: 'Sound', checked: true }));
  expect(onChange).toHaveBeenCalledWith(false);
});

test("a Screen's back button goes to / when there is no history", () => {
  const { router } = renderComponent(<Screen hasBackButton>{null}</Screen>);
  fireEvent.press(getButton('Back'));
  expect(router.getPathname()).toBe('/');
});
