import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const MAX_UNCOLLAPSED_LENGTH = 200;
const COLLAPSED_LINE_COUNT = 3;

/** A picture's caption and credit. A long one is collapsed, so that the text below stays in view. */
export function Caption({ text }: { text: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (text.length <= MAX_UNCOLLAPSED_LENGTH) return <AppText variant="secondary">{text}</AppText>;
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <AppText variant="secondary" numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
        {text}
      </AppText>
      <AppText variant="secondaryStrong" color="accentText">
        {t(isExpanded ? 'common.showLess' : 'common.showMore')}
      </AppText>
    </Touchable>
  );
}
