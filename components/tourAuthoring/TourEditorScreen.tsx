import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { DeferredMount } from '@/components/ui/DeferredMount';
import { FormScreen } from '@/components/ui/FormScreen';
import { useAutosave, useTourEdits, type EditedTour } from '@/hooks/tourAuthoring/useTourEdits';
import { useTourFigures } from '@/hooks/tourAuthoring/useTourFigures';
import type { TourScope } from '@/types/tourAuthoring';
import { hasConflict } from '@/utils/tourAuthoring/tourDraft';

import { ConflictScreen } from './ConflictScreen';
import { EditedTourView } from './EditedTourView';
import { EditorFooter } from './EditorFooter';
import { EditorNotices } from './EditorNotices';
import { SaveStatus } from './SaveStatus';
import { StatusConflictScreen } from './StatusConflictScreen';
import { StopsSection } from './StopsSection';
import { TourFields } from './TourFields';
import { TourManagement } from './TourManagement';
import { LIST_PATHS } from './tourPaths';

function TourEditor({ editedTour }: { editedTour: EditedTour }) {
  const { t } = useTranslation();
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const edits = useTourEdits(editedTour);
  const { figures, isRouting } = useTourFigures(editedTour);
  const [showsAllErrors, setShowsAllErrors] = useState(false);
  const [hasStatusConflict, setHasStatusConflict] = useState(false);
  const showStatusConflict = () => setHasStatusConflict(true);
  useAutosave(editedTour.content);

  function revealFieldErrors(): void {
    setShowsAllErrors(true);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  if (hasStatusConflict && editedTour.tour) {
    return (
      <StatusConflictScreen tour={editedTour.tour} onConfirm={() => setHasStatusConflict(false)} />
    );
  }
  return (
    <FormScreen
      title={t(editedTour.tour ? 'tourAuthoring.editTitle' : 'tourAuthoring.newTitle')}
      backKind="close"
      fallbackHref={LIST_PATHS[editedTour.scope]}
      scrollRef={scrollRef}
      right={<SaveStatus editedTour={editedTour} />}
      footer={
        <DeferredMount>
          <EditorFooter
            editedTour={editedTour}
            figures={figures}
            onInvalidFields={revealFieldErrors}
            onStatusConflict={showStatusConflict}
          />
        </DeferredMount>
      }
    >
      <DeferredMount>
        <EditorNotices editedTour={editedTour} figures={figures} />
        <TourFields
          editedTour={editedTour}
          showsAllErrors={showsAllErrors}
          onChange={edits.setFields}
        />
        <DeferredMount>
          <StopsSection
            editedTour={editedTour}
            edits={edits}
            figures={figures}
            isRouting={isRouting}
            scrollRef={scrollRef}
          />
          <TourManagement editedTour={editedTour} onStatusConflict={showStatusConflict} />
        </DeferredMount>
      </DeferredMount>
    </FormScreen>
  );
}

/** The one editor for educators' tours and curated tours. */
export function TourEditorScreen({ scope }: { scope: TourScope }) {
  return (
    <EditedTourView scope={scope}>
      {({ draft, tour, ...rest }) =>
        draft && tour && hasConflict(draft, tour) ? (
          <ConflictScreen draft={draft} tour={tour} />
        ) : (
          <TourEditor key={rest.id} editedTour={{ draft, tour, ...rest }} />
        )
      }
    </EditedTourView>
  );
}
