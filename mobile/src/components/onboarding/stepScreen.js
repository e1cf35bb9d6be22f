import { StyleSheet, View } from 'react-native';
import { space, useTheme } from '../../context/theme.js';
import { Button, ErrorText, Screen } from '../ui/index.js';
import { StepsHeader } from './stepsHeader.js';

/** One step of onboarding. `back` and `next` hold the props of its two buttons. */
export function StepScreen({ step, back, next, error, children }) {
  const { colors } = useTheme();
  return (
    <Screen
      scroll
      header={<StepsHeader step={step} />}
      headerColor={colors.tint}
      contentStyle={styles.content}
      footer={
        <>
          <ErrorText>{error}</ErrorText>
          <View style={styles.buttons}>
            <Button variant="secondary" style={styles.back} {...back} />
            <Button style={styles.next} {...next} />
          </View>
        </>
      }
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.lg },
  buttons: { flexDirection: 'row', gap: space.md },
  back: { flexGrow: 1 },
  next: { flexGrow: 4, flexShrink: 1 },
});
