import { DefaultTheme, type DocumentTitleOptions } from '@react-navigation/native';
import { colors } from '../constants/theme';

const documentTitle: DocumentTitleOptions = {
  formatter: options => (options?.title ? `${options.title} · Ledgerspan` : 'Ledgerspan'),
};

export const CONTAINER_OPTIONS = {
  theme: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
  },
  documentTitle,
};
