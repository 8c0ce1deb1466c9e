// A plain placeholder where an ad network's banner would be.
import { View } from 'react-native';
import { AppText, makeStyles, useTheme } from '../src/ui/index.js';

export function AdSlot({ pro }) {
  const styles = useStyles();
  const { rtl } = useTheme();
  if (pro) return null;
  return (
    <View style={styles.banner}>
      <AppText kind="secondary" centered>
        {rtl ? 'اشتہار' : 'Advertisement'}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  banner: { height: 50, justifyContent: 'center', backgroundColor: palette.wash.secondary },
}));
