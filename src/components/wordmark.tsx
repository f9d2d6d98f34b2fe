import { StyleSheet } from 'react-native';

import { Text } from '../ui/text';
import { typography } from '../ui/theme';

export function Wordmark() {
  return (
    <Text
      role="heading"
      aria-label="Duskway"
      variant="wordmark"
      align="center"
      style={styles.wordmark}
    >
      DUSKWAY
    </Text>
  );
}

const styles = StyleSheet.create({
  // Balances the letter spacing that follows the last letter.
  wordmark: { paddingLeft: typography.wordmark.letterSpacing },
});
