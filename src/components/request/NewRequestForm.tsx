import { useOverlays } from '../ui';
import { RequestForm, type RequestFormProps } from './RequestForm';
import { useCreateRequest } from './useCreateRequest';

interface NewRequestFormProps extends Omit<RequestFormProps, 'title' | 'submitLabel' | 'onSubmit'> {
  onCreated: () => void;
}

export function NewRequestForm({ onCreated, ...formProps }: NewRequestFormProps) {
  const { showSuccess } = useOverlays();
  const createRequest = useCreateRequest();
  return (
    <RequestForm
      {...formProps}
      title="New request"
      submitLabel="Request transfer"
      onSubmit={async (request) => {
        const reference = await createRequest(request);
        showSuccess(`Transfer ${reference} requested`);
        onCreated();
      }}
    />
  );
}
