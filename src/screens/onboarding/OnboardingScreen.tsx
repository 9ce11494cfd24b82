import { useMutation } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { ListRow } from '../../components/ListRow';
import { SAVE_FAILED_MESSAGE } from '../../domain/labels';
import { useSettings } from '../../hooks/contexts';
import { useWriteChanges } from '../../hooks/useWriteChanges';
import { colors, MAX_COMPACT_FONT_SCALE, SCREEN_MARGIN, spacing } from '../../theme';
import { LENGTH_UNITS, WEIGHT_UNITS } from '../../utils/units';
import { UnitField } from './UnitField';

export function OnboardingScreen(): ReactElement {
  const settings = useSettings();
  const [weightUnit, setWeightUnit] = useState(settings.weightUnit);
  const [lengthUnit, setLengthUnit] = useState(settings.lengthUnit);
  const write = useMutation({ mutationFn: useWriteChanges() });

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <BrandMark size={72} />
          <AppText
            role="heading"
            variant="display"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.name}
          >
            Beltline
          </AppText>
          <AppText variant="lead" color={colors.textSecondary}>
            See your waist beside your weight, and the habits that move with both.
          </AppText>
        </View>
        <Card variant="hero" style={styles.privacy}>
          <ListRow
            icon={ShieldCheck}
            title="Nothing leaves this device"
            subtitle="No account, cloud, analytics or ads."
          />
        </Card>
        <UnitField
          label="Weight"
          units={WEIGHT_UNITS}
          value={weightUnit}
          onChange={setWeightUnit}
        />
        <UnitField label="Waist" units={LENGTH_UNITS} value={lengthUnit} onChange={setLengthUnit} />
      </ScrollView>
      <View style={styles.footer}>
        {write.isError && <ErrorText message={SAVE_FAILED_MESSAGE} />}
        <Button
          label="Get started"
          onPress={() => write.mutate({ settings: { weightUnit, lengthUnit, onboarded: true } })}
        />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: SCREEN_MARGIN },
  introduction: { gap: spacing.xs },
  name: { marginTop: spacing.lg },
  privacy: { padding: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.md },
});
