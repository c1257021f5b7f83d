import { useMutation } from "@tanstack/react-query";
import { useMemoizedFn } from "ahooks";
import { useAppDispatch } from "store/hooks";
import type { AppThunk } from "store/types";

export type PageLoader = { loadPage: () => void; hasFailed: boolean };

/** Runs one request at a time: the list reports its edge again whenever its rows change. */
export const usePageLoader = (createThunk: () => AppThunk): PageLoader => {
  const dispatch = useAppDispatch();
  const { mutate, isPending, isError } = useMutation({ mutationFn: () => dispatch(createThunk()) });
  const loadPage = useMemoizedFn(() => {
    if (!isPending) mutate();
  });
  return { loadPage, hasFailed: isError };
};
