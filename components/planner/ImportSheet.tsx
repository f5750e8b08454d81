import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import type { SkillTree } from '@/lib/catalog/types';
import { t } from '@/lib/i18n';
import type { Build } from '@/lib/planner/build';
import { formatRefusal } from '@/lib/planner/messages';
import { parseShareCode } from '@/lib/planner/shareCode';

interface ImportSheetProps {
  trees: SkillTree[];
  onImport: (tree: SkillTree, build: Build) => void;
  onClose: () => void;
}

export function ImportSheet({ trees, onImport, onClose }: ImportSheetProps) {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function importBuild(): void {
    const result = parseShareCode(trees, text);
    if (result.refusal) {
      setError(t('planner.import.refused', { reason: formatRefusal(result.refusal) }));
      return;
    }
    onClose();
    onImport(result.tree, result.build);
  }

  return (
    <Sheet
      title={t('planner.import.title')}
      onClose={onClose}
      footer={
        <Button label={t('planner.import.submit')} onPress={importBuild} className="flex-1" />
      }
    >
      <TextField
        label={t('planner.import.label')}
        hint={t('planner.import.hint')}
        placeholder="SW1-…"
        value={text}
        error={error}
        multiline
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={(value) => {
          setText(value);
          setError(undefined);
        }}
      />
    </Sheet>
  );
}
