import { AppText } from '@/components/ui';
import { MAX_NOTE_LENGTH } from '@/config/limits';
import { countCharacters } from '@/utils/fieldSchemas';
import { formatNumber } from '@/utils/formatText';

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
