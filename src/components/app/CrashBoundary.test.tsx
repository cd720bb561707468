import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { RuntimeContext } from '@/hooks/app/useRuntime';
import { createSignedInRuntime } from '../../../test/session';
import { CrashBoundary } from './CrashBoundary';

const RENDER_ERROR = new Error('Render failed');
const Content = jest.fn();

async function renderCrash() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  Content.mockImplementation(() => {
    throw RENDER_ERROR;
  });
  const runtime = await createSignedInRuntime();
  render(
    <RuntimeContext value={runtime}>
      <CrashBoundary>
        <Content />
      </CrashBoundary>
    </RuntimeContext>,
  );
  return runtime;
}

describe('CrashBoundary', () => {
  it('reports a render error', async () => {
    const { crashReporter } = await renderCrash();

    expect(crashReporter.recordError).toHaveBeenCalledWith(RENDER_ERROR);
  });

  it('renders the app again from the recovery screen', async () => {
    await renderCrash();
    Content.mockReturnValue(<Text>Feed</Text>);

    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByText('Feed')).toBeOnTheScreen();
  });
});
