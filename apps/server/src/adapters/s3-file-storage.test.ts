import { testFileStorageContract } from '../../test/file-storage-contract';
import { createS3FileStorage } from './s3-file-storage';

// Run by `npm run test:s3`, against the bucket that the S3_ variables name.
testFileStorageContract(createS3FileStorage(process.env));
