import { configure } from '@testing-library/react-native';

// Screen tests render the whole app, which can exceed the default of one second on a busy machine.
configure({ asyncUtilTimeout: 5000 });
