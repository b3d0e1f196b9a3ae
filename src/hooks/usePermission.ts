import {useQuery, useQueryClient} from '@tanstack/react-query';

import {useServices} from './useServices';

/** `status` is read again when the app returns to the foreground, for example from Settings. */
export function usePermission(name: 'camera' | 'notifications') {
  const {cameraPermission, reminders} = useServices();
  const queryClient = useQueryClient();
  const permission =
    name === 'camera' ? cameraPermission : reminders.permission;
  const queryKey = ['permission', name];
  const {data: status} = useQuery({
    queryKey,
    queryFn: () => permission.getStatus(),
    staleTime: 0,
  });

  async function requestAccess() {
    const newStatus = await permission.requestAccess();
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus;
  }

  return {status, requestAccess};
}
