import { amountAsTyped, readDose, routeSchema, type Route } from '@duovink/core';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useLanguage, useT } from '../hooks/useWords';
import { Button } from './ui/Button';
import { PillsField } from './ui/Choice';
import { Field, type Bound, type InputProps } from './ui/Field';
import { Notice } from './ui/Notice';

/** A dose, with `children` beside it. Text with two readings gets a question, never a guess. */
export function DoseField<Values extends FieldValues, Valid>({
  children,
  ...props
}: Bound<Values, Valid> & InputProps): ReactNode {
  const t = useT();
  const language = useLanguage();
  const { field } = useController({ control: props.form.control, name: props.name });
  const reading = readDose(field.value ?? '');
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <View className="max-w-full grow basis-[7rem]">
          <Field inputMode="decimal" {...props} />
        </View>
        {!!children && <View className="max-w-full grow basis-[7rem]">{children}</View>}
      </View>
      {'readings' in reading && (
        <Notice title={t('request.whichReading')}>
          {reading.readings?.map((value, index) => (
            <Button
              key={value}
              look="secondary"
              label={t(index === 0 ? 'request.asDecimal' : 'request.asThousands', {
                n: amountAsTyped(value, language),
              })}
              onPress={() => field.onChange(amountAsTyped(value, language))}
            />
          ))}
        </Notice>
      )}
    </>
  );
}

export function RouteField<Values extends FieldValues, Valid>(
  bound: Bound<Values, Valid>
): ReactNode {
  const t = useT();
  return (
    <PillsField
      {...bound}
      label={t('request.route')}
      options={routeSchema.options}
      labelOf={(route: Route) => t(`route.${route}`)}
    />
  );
}
