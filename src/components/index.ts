export { DesignSystemProvider } from './DesignSystemProvider';
export { mergeClasses, tw } from './tw';

export { Button, type Action } from './primitives/Button';
export { Icon } from './primitives/Icon';
export { CountBadge, IconButton } from './primitives/IconButton';
export type { IconName } from './primitives/iconNames';
export { Logo } from './primitives/Logo';
export { Text } from './primitives/Text';
export { Touchable } from './primitives/Touchable';

export { Banner } from './feedback/Banner';
export { OfflineBanner } from './feedback/OfflineBanner';
export { showErrorToast, showToast } from './feedback/toast';

export { TextField } from './fields/TextField';

export { ActionMenu, type ActionList } from './sheets/ActionMenu';
export { OptionRow, type Option } from './sheets/OptionRow';
export { Sheet } from './sheets/Sheet';

export { AppBar } from './layout/AppBar';
export { AppChromeContext, type AppChrome } from './layout/contexts';
export { Screen } from './layout/Screen';
export { ScrollBody } from './layout/ScrollBody';
