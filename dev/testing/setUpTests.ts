import { configure } from '@testing-library/react-native';

// With an empty cache, a wait includes the time to transform the screens that load on demand.
configure({ asyncUtilTimeout: 60000 });
