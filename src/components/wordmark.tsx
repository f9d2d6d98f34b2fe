import { useIsNarrow } from '../ui/layout';
import { Text } from '../ui/text';
import { typography } from '../ui/theme';

export function Wordmark() {
  const variant = useIsNarrow() ? 'wordmarkNarrow' : 'wordmark';
  // Balances the letter spacing that follows the last letter.
  const style = { paddingLeft: typography[variant].letterSpacing };
  return (
    <Text role="heading" aria-label="Duskway" variant={variant} align="center" style={style}>
      DUSKWAY
    </Text>
  );
}
