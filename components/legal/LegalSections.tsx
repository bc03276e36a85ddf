import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CopyableText } from '@/components/ui/CopyableText';
import { ExternalLink } from '@/components/ui/ExternalLink';
import { SPACING } from '@/config/theme';
import type { LegalSection } from '@/legal/types';

interface LegalSectionsProps {
  sections: LegalSection[];
  variant?: 'body' | 'secondary';
}

export function LegalSections({ sections, variant = 'body' }: LegalSectionsProps) {
  return sections.map(({ heading, paragraphs, links }, sectionIndex) => (
    <View key={sectionIndex} style={{ gap: SPACING.sm, paddingTop: SPACING.sm }}>
      <AppText role="heading" variant="cardTitle">
        {heading}
      </AppText>
      {paragraphs.map((paragraph, index) => (
        <CopyableText key={index} variant={variant}>
          {paragraph}
        </CopyableText>
      ))}
      {links?.map((link) => (
        <ExternalLink key={link.url} {...link} />
      ))}
    </View>
  ));
}
