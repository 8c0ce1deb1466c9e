// A plain placeholder where an ad network's banner would be.
import { View } from 'react-native';
import { Ink, stylesFrom, useLook } from '../src/ui/index.js';

export function AdSlot({ pro }) {
  const styles = useStyles();
  const { rtl } = useLook();
  if (pro) return null;
  return (
    <View style={styles.banner}>
      <Ink kind="secondary" centred>
        {rtl ? 'اشتہار' : 'Advertisement'}
      </Ink>
    </View>
  );
}

const useStyles = stylesFrom((palette) => ({
  banner: { height: 50, justifyContent: 'center', backgroundColor: palette.wash.secondary },
}));
