import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { CaptureFrame } from '../camera/CaptureFrame';
import { Text } from '../primitives/Text';
import { Sheet } from '../sheets/Sheet';
import { IsContentHiddenContext } from './contexts';

const content = <Text>Content</Text>;
const handlers = { onClose: jest.fn(), onShutterPress: jest.fn(), onGalleryPress: jest.fn() };

describe.each([
  [
    'a sheet',
    <Sheet isOpen title="Details" onClose={handlers.onClose}>
      {content}
    </Sheet>,
  ],
  [
    'the camera',
    <CaptureFrame phase="ready" {...handlers}>
      {content}
    </CaptureFrame>,
  ],
])('%s', (_name, modal) => {
  const createTree = (isHidden: boolean) => (
    <IsContentHiddenContext.Provider value={isHidden}>{modal}</IsContentHiddenContext.Provider>
  );

  it('is not presented while the app is locked', () => {
    renderComponent(createTree(true));
    expect(screen.queryByText('Content', { includeHiddenElements: true })).toBeNull();
  });

  it('is presented after the unlock', () => {
    renderComponent(createTree(true));
    screen.rerender(createTree(false));
    expect(screen.getByText('Content')).toBeOnTheScreen();
  });

  it('stays mounted but hidden when the app locks', () => {
    renderComponent(createTree(false));
    screen.rerender(createTree(true));
    expect(screen.getByText('Content', { includeHiddenElements: true })).not.toBeVisible();
  });
});
