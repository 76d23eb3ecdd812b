import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Thumbnail } from '@/components/ui/thumbnail';
import { showToast } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/touchable';
import { isolateText } from '@/i18n/formatters';
import { useServices } from '@/services/services-context';
import { SPACING } from '@/theme/tokens';

import { DiscardSheet } from './controls/discard-sheet';
import { useEditorActivity } from './editor-activity';
import type { EditSession } from './model/edit-session';
import { deleteOrphanDirectories, deleteSession, listSessions } from './session/session-storage';

/** Offers the edits that were not exported when the app last ended. Renders no view if there are none. */
export function UnsavedEditList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { openSessionIds, deletionCount } = useEditorActivity();
  const [sessions, setSessions] = useState<EditSession[]>([]);
  const [discardedId, setDiscardedId] = useState<string>();

  useEffect(() => {
    let isCurrent = true;
    // A failed read or deletion changes no record, and is repeated the next time a session opens or closes.
    listSessions(services)
      .then((stored) => isCurrent && setSessions(stored.filter(({ id }) => !openSessionIds.includes(id))))
      .then(() => deleteOrphanDirectories(services, () => useEditorActivity.getState().openSessionIds))
      .catch(() => undefined);
    return () => {
      isCurrent = false;
    };
  }, [services, openSessionIds, deletionCount]);

  async function discardSession(sessionId: string): Promise<void> {
    try {
      await deleteSession(services, sessionId);
      useEditorActivity.setState((activity) => ({ deletionCount: activity.deletionCount + 1 }));
    } catch {
      showToast(t('errors.INTERNAL'), 'error');
    }
  }

  return (
    <>
      {sessions.map(({ id, source, previewPath }) => (
        <Card key={id} style={styles.card}>
          <Touchable onPress={() => navigation.navigate('editor', { sessionId: id })} style={styles.resume}>
            <Thumbnail uri={services.files.getUri(previewPath)} size={48} />
            <View style={styles.texts}>
              <Text weight="500">{t('editor.resume')}</Text>
              <Text variant="label" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
                {isolateText(source.name)}
              </Text>
            </View>
          </Touchable>
          <IconButton
            icon={Trash}
            label={t('editor.discard.confirm')}
            variant="fill"
            onPress={() => setDiscardedId(id)}
          />
        </Card>
      ))}
      <DiscardSheet
        isOpen={discardedId !== undefined}
        onConfirm={() => discardedId && void discardSession(discardedId)}
        onClose={() => setDiscardedId(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  resume: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
