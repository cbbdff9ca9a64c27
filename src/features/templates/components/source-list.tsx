import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, RowBlock, RowGroup, Section, Text, Touchable } from '@/components/ui';
import { resolveText } from '@/domain/language';
import type { TemplateSource } from '@/domain/template';
import { joinDetails } from '@/domain/text';
import { useTranslation } from '@/i18n/use-translation';
import { spacing } from '@/theme';

const WEB_HOST = /^https?:\/\/(?:www\.)?([^/?#]+)/;

function SourceRow({ source }: { source: TemplateSource }): ReactElement {
  const { t, language } = useTranslation();
  const { url } = source;
  // A restored backup can hold any URL, and only a web page is opened.
  const host = WEB_HOST.exec(url ?? '')?.[1];
  const sourceType = t(`templates.sheet.sourceType.${source.sourceType}`);
  const content = (
    <RowBlock>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text>{resolveText(source.title, language)}</Text>
          <Text variant="secondary" tone="tertiary">
            {joinDetails(sourceType, host)}
          </Text>
        </View>
        {host && <Icon name="open-outline" size={18} tone="accent" />}
      </View>
    </RowBlock>
  );
  if (!url || !host) return content;
  return (
    <Touchable role="link" onPress={() => openURL(url)}>
      {content}
    </Touchable>
  );
}

export function SourceList({ sources }: { sources: readonly TemplateSource[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section label={t('templates.sections.sources')}>
      <RowGroup>
        {sources.map((source, index) => (
          <SourceRow key={index} source={source} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
