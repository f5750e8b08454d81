from stallwatch.jobs import Job

JOBS: list[Job] = []
