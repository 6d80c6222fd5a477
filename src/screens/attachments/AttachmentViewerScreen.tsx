import { useEffect } from 'react';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { QueryContent } from '../../components/QueryContent';
import { useServices } from '../../hooks/appContext';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { RootScreenProps } from '../../navigation/routes';
import { ViewerContent } from './ViewerContent';
import { ViewerHeader } from './ViewerHeader';
import { ViewerToolbar } from './ViewerToolbar';

export function AttachmentViewerScreen({ navigation, route }: RootScreenProps<'AttachmentViewer'>) {
  const { attachmentService } = useServices();
  const query = useServiceQuery(attachmentService.findAttachment, route.params.attachmentId);
  const isDeleted = query.data === null;

  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  return (
    <ScreenFrame>
      <ViewerHeader attachment={query.data?.attachment} />
      <QueryContent query={query} subject="this file">
        {viewedFile =>
          viewedFile && (
            <>
              <ViewerContent {...viewedFile} />
              <ViewerToolbar {...viewedFile} />
            </>
          )
        }
      </QueryContent>
    </ScreenFrame>
  );
}
