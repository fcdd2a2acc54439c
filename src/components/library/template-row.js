import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { CategoryTile } from '@/components/category-tile';
import { ListRow } from '@/components/list-row';
import { describeTemplate } from '@/library/catalog';
import { joinDetails } from '@/utils/text';

export function TemplateRow({ template, onPreview, onSend }) {
  const { t } = useTranslation();
  const details = joinDetails(
    describeTemplate(template),
    template.introduceInSession && t('library.introduceInSession'),
  );

  return (
    <ListRow
      accessory={
        <Button
          isCompact
          aria-label={t('library.sendTemplate', { title: template.title })}
          label={t('library.send')}
          variant="tonal"
          onPress={onSend}
        />
      }
      aria-label={t('library.previewTemplate', { title: template.title, details })}
      leading={<CategoryTile category={template.category} isMeasure={!!template.measure} />}
      subtitle={details}
      title={template.title}
      titleVariant="bodyMedium"
      onPress={onPreview}
    />
  );
}
