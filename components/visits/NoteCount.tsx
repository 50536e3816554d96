import { AppText } from '@/components/ui';
import { MAX_NOTE_LENGTH } from '@/config/limits';
import { formatNumber } from '@/utils/formatText';
import { countCharacters } from '@/utils/forms/fieldSchemas';

interface NoteCountProps {
  note: string;
}

export function NoteCount({ note }: NoteCountProps) {
  const count = countCharacters(note.trim());
  return (
    <AppText
      variant="detail"
      color={count > MAX_NOTE_LENGTH ? 'danger' : 'textTertiary'}
    >
      {formatNumber(count)} / {formatNumber(MAX_NOTE_LENGTH)}
    </AppText>
  );
}
