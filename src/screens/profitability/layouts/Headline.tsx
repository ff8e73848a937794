import { Text } from '../../../components';
import { localizeText } from '../../../utils/localizeText';

/** The server's finding. A line never breaks between a currency and its amount. */
export function Headline({ text }: { text: string | null | undefined }) {
  return text ? <Text>{localizeText(text).replace(/\b([A-Z]{3}) (?=\d)/g, '$1\u00a0')}</Text> : null;
}
