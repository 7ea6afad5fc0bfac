import type { CheckRequest } from '@duovink/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat, useT } from '../../hooks/useWords';
import { Card, Detail } from '../ui/Card';
import { Text } from '../ui/Text';

export function MedicineAndDose({ request }: { request: CheckRequest }): ReactNode {
  return (
    <View>
      <Text variant="title">{request.prescription.medicineName}</Text>
      <Text variant="figure">{useFormat().dose(request)}</Text>
    </View>
  );
}

export function DoseSummary({ request }: { request: CheckRequest }): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <Card>
      <MedicineAndDose request={request} />
      <Detail label={t('request.client')}>{format.client(request.client)}</Detail>
      <Detail label={t('request.route')}>{t(`route.${request.route}`)}</Detail>
      <Detail label={t('request.plannedAt')}>{format.moment(request.plannedAt)}</Detail>
      <Detail label={t('request.note')}>{request.note}</Detail>
    </Card>
  );
}
