import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COMMENT_MAX_LENGTH } from '#core/limits.js';
import { commentInput } from '#core/schemas/posts.js';
import { space } from '../../../context/theme.js';
import { addComment } from '../../../store/comments.js';
import { useWrite } from '../../../store/index.js';
import { inputTraits } from '../../chat/utils/inputTraits';
import { IconButton, TextField, useForm, useLeaveGuard } from '../../ui/index.js';

/** The counter shows from this share of the limit on. */
const NEARLY_FULL = 0.8;

export function CommentInput({ ref, postId, onSent }) {
  const { t } = useTranslation('feed');
  const form = useForm(commentInput, { text: '' });
  const add = useWrite(addComment);
  const { length } = form.values.text.trim();
  useLeaveGuard(length > 0);

  async function send({ text }) {
    form.reset();
    if (await add({ postId, text })) onSent();
    else form.set('text', text);
  }

  const { inputStyle, ...traits } = inputTraits(form.submit(send));

  return (
    <View style={styles.row}>
      <TextField
        ref={ref}
        multiline
        hideLabel
        label={t('comments.write')}
        placeholder={t('comments.write')}
        maxCharacters={length > NEARLY_FULL * COMMENT_MAX_LENGTH ? COMMENT_MAX_LENGTH : undefined}
        style={styles.field}
        inputStyle={[styles.input, inputStyle]}
        {...traits}
        {...form.field('text')}
      />
      <IconButton
        icon="arrow-up"
        variant="primary"
        size={48}
        label={t('common:send')}
        disabled={length === 0}
        onPress={form.submit(send)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  field: { flex: 1 },
  input: { minHeight: 48, maxHeight: 120 },
});
