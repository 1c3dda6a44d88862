import type { ReactElement } from 'react';
import { cx } from 'tailwind-variants';
import { formatMoney, formatSignedMoney } from '@/domain/money';
import { useLanguage } from '@/i18n/use-language';
import { Text, type TextProps, type Tone } from './ui/text';

/** `flow`: revenue is green with a plus, an expense has a minus. `result`: a profit is green, a loss is red. */
type MoneyMeaning = 'plain' | 'flow' | 'result';

function getMoneyTone(cents: number, meaning: MoneyMeaning): Tone {
  if (meaning !== 'plain' && cents > 0) return 'positive';
  return meaning === 'result' && cents < 0 ? 'negative' : 'foreground';
}

export function MoneyText({
  cents,
  meaning = 'plain',
  className,
  ...props
}: TextProps & { cents: number; meaning?: MoneyMeaning }): ReactElement {
  const formatAmount = meaning === 'flow' ? formatSignedMoney : formatMoney;
  return (
    <Text
      variant="label"
      tone={getMoneyTone(cents, meaning)}
      className={cx('shrink-0 tabular-nums', className)}
      {...props}
    >
      {formatAmount(cents, useLanguage())}
    </Text>
  );
}
