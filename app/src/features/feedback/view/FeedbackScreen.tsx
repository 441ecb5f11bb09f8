import { FEEDBACK_CATEGORIES, feedbackSchema, type FeedbackRequest } from '@disaster-warning/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native-paper';
import { Button } from '../../../components/ui/Button';
import { Card, Rest, Row } from '../../../components/ui/Card';
import { Choice } from '../../../components/ui/Choice';
import { Field } from '../../../components/ui/Field';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import type { StackProps } from '../../../navigation/types';
import { useAppDispatch } from '../../../store/hooks';
import { showToast } from '../../../store/status.slice';
import { sendFeedback } from '../../../sync/feedback';

export function FeedbackScreen({ navigation }: StackProps<'Feedback'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [category, setCategory] = useState<FeedbackRequest['category']>('bug');
  const [text, setText] = useState('');
  const [includeDevice, setIncludeDevice] = useState(false);
  const [phase, setPhase] = useState<'editing' | 'invalid' | 'sending'>('editing');

  async function send() {
    if (!feedbackSchema.shape.text.safeParse(text).success) return setPhase('invalid');
    setPhase('sending');
    const state = await dispatch(sendFeedback({ category, text, includeDevice }));
    dispatch(showToast(`feedback.${state}`));
    if (state === 'failed') setPhase('editing');
    else if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen title={t('feedback.title')}>
      <Card>
        <Text kind="label">{t('feedback.category')}</Text>
        <Choice
          label={t('feedback.category')}
          options={FEEDBACK_CATEGORIES}
          value={category}
          onChange={setCategory}
          render={(each) => <Text>{t(`feedback.categories.${each}`)}</Text>}
        />
        <Field
          label={t('feedback.text')}
          multiline
          value={text}
          onChangeText={setText}
          error={phase === 'invalid' ? t('feedback.badText') : undefined}
        />
        <Row>
          <Rest>
            <Text>{t('feedback.includeDevice')}</Text>
          </Rest>
          <Switch accessibilityLabel={t('feedback.includeDevice')} value={includeDevice} onValueChange={setIncludeDevice} />
        </Row>
      </Card>
      <Button label={t('feedback.send')} onPress={send} disabled={phase === 'sending'} />
    </Screen>
  );
}
